import { POOL, TUB, chemicals, codes, plan, portionRate, stepOf } from '../../support/plans';

const BROMINE = { ...TUB, sanitizer: 'bromine' };
const GREEN = { color: 'green' };
const ago = (chemical, hoursAgo, shock = false) => [{ chemical, hoursAgo, shock }];

test.each([
  ['low, with a smell', TUB, { freeCl: 1 }, { smell: 'chemical' }, ['dichlor']],
  ['adequate, with a smell', TUB, { freeCl: 4 }, { smell: 'musty' }, ['mps']],
  ['adequate and cloudy', TUB, { freeCl: 4 }, { clarity: 'cloudy' }, ['mps', 'clarifier']],
  ['untested, with foam', TUB, { pH: 7.5 }, { foam: 'heavy' }, ['enzyme']],
  ['untested, with algae and foam', TUB, {}, { ...GREEN, foam: 'heavy' }, ['dichlor']],
  [
    'above 10',
    TUB,
    { freeCl: 12, pH: 8, alkalinity: 60 },
    { smell: 'chemical' },
    ['sodiumBicarbonate'],
  ],
  [
    'a conflict beside algae',
    TUB,
    { freeCl: 1, totalCl: 0, hardness: 100 },
    GREEN,
    ['calciumChloride'],
  ],
  ['bromine, low', BROMINE, { bromine: 1 }, {}, ['brominatingGranules']],
  ['bromine above range, with a smell', BROMINE, { bromine: 6 }, { smell: 'musty' }, []],
  ['CYA that dichlor would take out of range', TUB, { freeCl: 0, cya: 38 }, {}, ['liquidChlorine']],
  [
    'a cold plunge',
    { ...TUB, type: 'coldPlunge' },
    { freeCl: 0, pH: 8, alkalinity: 100 },
    {},
    ['sodiumBisulfate', 'liquidChlorine'],
  ],
  ['clear green with enough chlorine', POOL, { freeCl: 3, cya: 30 }, GREEN, ['sequestrant']],
  ['clear green with no CYA reading', POOL, { freeCl: 3 }, GREEN, ['liquidChlorine']],
  ['brown and cloudy', TUB, { freeCl: 4 }, { color: 'brown', clarity: 'cloudy' }, ['sequestrant']],
  ['slime in a spa', TUB, { freeCl: 4 }, { deposits: 'slime' }, ['freshWater', 'dichlor']],
  ['slime in a pool', POOL, { freeCl: 2 }, { deposits: 'slime' }, ['liquidChlorine']],
  [
    'an off-scale pad beside algae',
    POOL,
    { sanitizerOffScale: true, cya: 50 },
    { ...GREEN, clarity: 'hazy' },
    ['clarifier'],
  ],
])('%s', (_, body, readings, condition, expected) => {
  expect(chemicals(plan(body, readings, { condition }))).toEqual(expected);
});

test.each([
  ['three quarters of the range', { freeCl: 0 }, {}, 2.5],
  ['7.5% of a high CYA', { freeCl: 3, cya: 60 }, {}, 4.5],
  ['5 at most for a high CYA', { freeCl: 3, cya: 75 }, {}, 5],
  ['a shock for chloramines', { freeCl: 0.5, totalCl: 2 }, {}, 10],
  ['40% of CYA for algae', { freeCl: 1, cya: 50 }, GREEN, 20],
  ['a top-up above 10 for algae', { freeCl: 12, cya: 50 }, { ...GREEN, clarity: 'cloudy' }, 20],
  ['no shock beside metal', { freeCl: 0.5, totalCl: 2 }, { color: 'brown' }, 2.5],
])('pool chlorine is dosed to %s', (_, readings, condition, level) => {
  const step = stepOf(plan(POOL, readings, { condition, units: 'metric' }), 'liquidChlorine');
  expect(readings.freeCl + portionRate(step, POOL) / 10).toBeCloseTo(level, 1);
});

test('oxidizer keeps bromine within 10 ppm', () => {
  const step = stepOf(plan(BROMINE, { bromine: 5 }, { condition: { smell: 'musty' } }), 'mps');
  const bromine = 5 + 0.45 * portionRate(step, BROMINE);
  expect(bromine).toBeLessThanOrEqual(10);
  expect(bromine).toBeGreaterThan(9);
});

test.each([
  ['salt', 'checkSaltCell'],
  ['mineral', 'checkCartridge'],
  ['ozone', 'checkOzone'],
  ['uv', 'checkLamp'],
])('a %s body gets a hand dose and advice', (sanitizer, note) => {
  const result = plan({ ...TUB, sanitizer }, { freeCl: 0 });
  expect([chemicals(result), codes(result.notes)]).toEqual([['dichlor'], [note]]);
});

describe('what is already in the water', () => {
  test.each([
    ['cyanuricAcid', 168, POOL, { cya: 0 }],
    ['salt', 24, { ...POOL, sanitizer: 'salt' }, { salt: 2000 }],
    ['mps', 48, TUB, { freeCl: 4, totalCl: 6 }],
  ])('%s is not repeated for %i hours', (chemical, hours, body, readings) => {
    expect(chemicals(plan(body, readings, { recentDoses: ago(chemical, hours - 1) }))).toEqual([]);
    expect(chemicals(plan(body, readings, { recentDoses: ago(chemical, hours + 1) }))).toEqual([
      chemical,
    ]);
  });

  test('recent oxidizer keeps the chloramine flag, and explains it', () => {
    const result = plan(TUB, { freeCl: 4, totalCl: 6 }, { recentDoses: ago('mps', 5) });
    expect(result.flags).toContain('chloramines');
    expect(codes(result.notes)).toContain('oxidizerReadsAsChloramine');
  });

  test('zero just after a shock may be a bleached strip', () => {
    expect(plan(TUB, { freeCl: 0 }, { recentDoses: ago('dichlor', 1, true) })).toMatchObject({
      steps: [],
      soak: 'no',
      held: [{ reading: 'freeCl', reason: 'maybeBleached' }],
    });
    expect(chemicals(plan(TUB, { freeCl: 0 }, { recentDoses: ago('dichlor', 3, true) }))).toEqual([
      'dichlor',
    ]);
  });
});
