import { findBodiesByName } from '../../../services/body-names';
import { formatMeasure, spellMeasure } from '../../../services/wording/amounts';
import { getGuidance } from '../../../services/wording/guidance';
import { summarizePlan } from '../../../services/wording/plan-summary';
import { describeSoakReasons } from '../../../services/wording/soak';
import { getStepDetails } from '../../../services/wording/step-details';
import {
  describeWait,
  formatSpokenStep,
  getStepInstructions,
} from '../../../services/wording/steps';
import { TUB, fixtureLines, plan, planFor } from '../../support/plans';

describe.each([
  ['0.25', 'tsp', '¼ tsp', 'a quarter of a teaspoon'],
  ['1', 'tsp', '1 tsp', 'one teaspoon'],
  ['2.25', 'tsp', '2¼ tsp', 'two and a quarter teaspoons'],
  ['1.5', 'cup', '1½ cups', 'one and a half cups'],
  ['4.0', 'oz', '4.0 oz', 'four ounces'],
  ['2.5', 'lb', '2.5 lb', 'two point five pounds'],
  ['115', 'g', '115 g', 'one hundred fifteen grams'],
  ['19558.0', 'l', '19,558.0 L', 'nineteen thousand five hundred fifty-eight liters'],
])('%s %s', (amount, unit, expectedText, expectedSpeech) => {
  test(`is shown as "${expectedText}"`, () =>
    expect(formatMeasure({ amount, unit })).toBe(expectedText));
  test(`is spoken as "${expectedSpeech}"`, () =>
    expect(spellMeasure({ amount, unit })).toBe(expectedSpeech));
});

test.each([
  ['hotTub', 'Wait 20 min · Jets on, cover open'],
  ['pool', 'Wait 20 min · Pump on'],
  ['coldPlunge', 'Wait 20 min · Pump or stir, cover open'],
])('the sanitizer wait of a %s is "%s"', (type, expected) => {
  const { steps, basis } = plan({ ...TUB, type }, { freeCl: 0 });
  expect(describeWait(steps[0], basis, new Date())).toBe(expected);
});

test('grouped steps are marked as safe to add together', () => {
  const result = plan(TUB, { freeCl: 4, phosphatePpb: 300 }, { condition: { clarity: 'hazy' } });
  expect(getStepInstructions(result.steps[0], result)).toEqual([
    'Can add together with step 2: one after another, never mixed in one container.',
  ]);
});

test.each(fixtureLines('owner-cases.jsonl'))('no text leaks a raw value: $why', ({ request }) => {
  const result = planFor(request);
  const stepTexts = result.steps.map((step) => [
    formatSpokenStep(step, result.basis),
    getStepInstructions(step, result),
    getStepDetails(step, result.basis),
  ]);
  const texts = [
    summarizePlan(result),
    describeSoakReasons(result),
    getGuidance(result),
    stepTexts,
  ];
  expect(JSON.stringify(texts)).not.toMatch(/undefined|null|NaN|Infinity|\de[+-]\d|\.\d{5}/);
});

describe('findBodiesByName', () => {
  const BODIES = ['Piscine d’été', 'Spa', 'SPA', 'Spa 2'].map((name) => ({ name }));

  test.each([
    ["  PISCINE D'ETE ", ['Piscine d’été']],
    ['spa', ['Spa', 'SPA']],
    ['pond', []],
  ])('%j matches %j', (name, expected) => {
    expect(findBodiesByName(BODIES, name).map((body) => body.name)).toEqual(expected);
  });
});
