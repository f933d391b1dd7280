import { POOL, TUB, chemicals, plan, portionRate, stepOf } from '../../support/plans';

const shown = ({ amount, unit }) => `${amount} ${unit}`;
const TICK = '2027-01-07T10:00:00.000Z';

// 40 ppm of alkalinity takes 67.16 g per 1,000 L, and 2.5 ppm of chlorine takes 25 mL.
test.each([
  [300, { alkalinity: 60 }, 'us', '3.5 tsp'],
  [1500, { alkalinity: 60 }, 'us', '3.6 oz'],
  [60000, { alkalinity: 60 }, 'us', '8.9 lb'],
  [100, { alkalinity: 60 }, 'metric', '6.7 g'],
  [1500, { alkalinity: 60 }, 'metric', '101 g'],
  [14885, { alkalinity: 60 }, 'metric', '1.0 kg'],
  [60000, { freeCl: 0 }, 'us', '50.7 floz'],
  [300000, { freeCl: 0 }, 'us', '2.0 gal'],
  [60000, { freeCl: 0 }, 'metric', '1.5 l'],
])('%i L with %j in %s units takes %s', (volumeLitres, readings, units, amount) => {
  expect(shown(plan({ ...POOL, volumeLitres }, readings, { units }).steps[0])).toBe(amount);
});

test('a second measure is spoons for a weight, and grams for spoons', () => {
  expect(shown(plan(TUB, { alkalinity: 60, pH: 8 }).steps[0].secondMeasure)).toBe('6.5 tbsp');
  expect(shown(plan(TUB, { freeCl: 1 }).steps[0].secondMeasure)).toBe('9.9 g');
});

test('where a quarter teaspoon would overshoot, the amount is in grams', () => {
  expect(shown(plan({ ...TUB, volumeLitres: 100 }, { freeCl: 2 }).steps[0])).toBe('0.4 g');
});

describe("the owner's own products", () => {
  test('a stronger liquid chlorine takes less', () => {
    const body = { ...POOL, products: { strengths: { liquidChlorine: 12.5 } } };
    expect(shown(plan(body, { freeCl: 0 }, { units: 'metric' }).steps[0])).toBe('1.2 l');
  });

  test('a label rate replaces the usual one', () => {
    const body = { ...TUB, products: { rates: { clarifier: 40 } } };
    expect(
      shown(plan(body, {}, { condition: { clarity: 'hazy' }, units: 'metric' }).steps[0]),
    ).toBe('60 ml');
  });

  test('a pool product is never used in a spa', () => {
    const body = { ...TUB, products: { acid: 'muriaticAcid', chlorine: 'calHypo' } };
    expect(chemicals(plan(body, { freeCl: 0, pH: 8, alkalinity: 100 }))).toEqual([
      'sodiumBisulfate',
      'dichlor',
    ]);
  });

  test('poured portions stay, and only the rest is planned again', () => {
    const readings = { pH: 7.5, alkalinity: 130, freeCl: 0 };
    const first = plan(POOL, readings).steps;
    first[0].doneAt = [TICK];
    const body = { ...POOL, products: { acid: 'sodiumBisulfate' } };
    const { steps } = plan(body, readings, { previousSteps: first });

    expect(chemicals({ steps })).toEqual([
      'muriaticAcid',
      'sodiumBisulfate',
      'air',
      'liquidChlorine',
    ]);
    expect(steps[0]).toMatchObject({ amount: first[0].amount, times: 1, doneAt: [TICK] });
    const removed =
      portionRate(steps[0], POOL) / 1.997 + (portionRate(steps[1], POOL) * steps[1].times) / 2.574;
    expect(Math.abs(removed - 30)).toBeLessThan(1);
    expect(plan(body, readings, { previousSteps: steps }).steps).toEqual(steps);
  });

  test('a finished step is not repeated with the new product', () => {
    const [step] = plan(TUB, { freeCl: 0 }).steps;
    const done = { ...step, doneAt: [TICK] };
    const body = { ...TUB, products: { chlorine: 'liquidChlorine' } };
    expect(plan(body, { freeCl: 0 }, { previousSteps: [done] }).steps).toEqual([done]);
  });
});

describe('a first fill', () => {
  const fill = (body) => plan(body, {}, { firstFill: true });

  test.each([
    [TUB, ['dichlor']],
    [
      { ...TUB, fillSource: 'well', sanitizer: 'bromine' },
      ['sequestrant', 'sodiumBromide', 'brominatingGranules'],
    ],
    [{ ...TUB, fillSource: 'softened' }, ['calciumChloride', 'dichlor']],
    [
      { ...TUB, fillSource: 'ro' },
      ['sodiumBicarbonate', 'sodiumBisulfate', 'calciumChloride', 'dichlor'],
    ],
    [{ ...POOL, sanitizer: 'salt' }, ['calciumChloride', 'salt', 'liquidChlorine', 'cyanuricAcid']],
    [{ ...TUB, ranges: { hardness: { min: 25, max: 75 } } }, ['dichlor']],
  ])('%j', (body, expected) => {
    expect(chemicals(fill(body))).toEqual(expected);
    expect(fill(body).flags).toContain('approximate');
  });

  test('RO water gets the acid that turns about a fifteenth of its bicarbonate into CO₂', () => {
    const acid = stepOf(fill({ ...TUB, fillSource: 'ro' }), 'sodiumBisulfate');
    expect(Math.abs(portionRate(acid, TUB) / 2.574 - 6.5)).toBeLessThan(1.5);
  });
});
