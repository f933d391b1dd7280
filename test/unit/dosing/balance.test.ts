import { Beaker } from '../../support/beaker';
import { POOL, TUB, chemicals, follow, plan, portionRate, stepOf } from '../../support/plans';

test('a second product is left out only where its reading ends well clear of the edges', () => {
  expect(chemicals(plan(TUB, { pH: 7.2, alkalinity: 60 }))).toEqual(['sodiumBicarbonate']);
  expect(chemicals(plan(TUB, { pH: 8, alkalinity: 100 }))).toEqual(['sodiumBisulfate']);
  expect(chemicals(plan(TUB, { pH: 8, alkalinity: 80 }))).toEqual([
    'sodiumBicarbonate',
    'sodiumBisulfate',
  ]);
});

test('high alkalinity comes down in rounds, and a last air step restores pH', () => {
  const result = plan(TUB, { pH: 7.5, alkalinity: 240 });
  expect(result.steps).toMatchObject([
    { chemical: 'sodiumBisulfate', times: 5, aerateToPh: 7.6, fallsShort: true },
    { chemical: 'air', amount: null, unit: null, times: 1, aerateToPh: 7.5 },
  ]);
  expect(result.expected.alkalinity).toBeCloseTo(240 - (5 * 25) / 2.574, -0.5);
  expect(result.flags).toContain('retest');
});

test('water that would scale is aimed at the low side', () => {
  const { expected } = plan(TUB, { pH: 8, alkalinity: 60, hardness: 350 });
  expect(expected.pH).toBeLessThan(7.42);
  expect(expected.alkalinity).toBeLessThan(95);
});

test('low pH at the top of the alkalinity range gets air alone in a spa, but soda ash in a pool', () => {
  const readings = { pH: 6.6, alkalinity: 120 };
  expect(chemicals(plan(TUB, readings))).toEqual(['air']);
  const { steps } = plan(POOL, readings);
  expect(chemicals({ steps })).toEqual(['sodaAsh', 'air']);
  const beaker = new Beaker(27, { ...readings, hardness: 300, cya: 30 });
  follow(beaker, steps.slice(0, 1), POOL);
  expect(beaker.pH).toBeCloseTo(7, 1);
});

test('soda ash on an assumed alkalinity is an estimate, and is safe for weak water', () => {
  const { steps } = plan(TUB, { pH: 6.4 });
  expect(steps[0]).toMatchObject({ chemical: 'sodaAsh', estimate: true });
  const beaker = new Beaker(38, { pH: 6.4, alkalinity: 20, hardness: 200 });
  follow(beaker, steps, TUB);
  expect(beaker.pH).toBeLessThan(7.8);
});

test.each([
  { pH: 6.2, alkalinity: 10 },
  { pH: 8.4, alkalinity: 25, cya: 75 },
])('%j gets bicarbonate only, and a retest', (readings) => {
  const result = plan(POOL, readings);
  expect(chemicals(result)).toEqual(['sodiumBicarbonate']);
  expect(result.flags).toContain('retest');
});

test('a plan with a shock has one portion of acid and no aeration', () => {
  const { steps } = plan(
    POOL,
    { freeCl: 0, pH: 8.6, alkalinity: 200 },
    { condition: { color: 'green' } },
  );
  expect(steps).toMatchObject([
    { chemical: 'muriaticAcid', times: 1, aerateToPh: null },
    { purpose: 'shock' },
  ]);
});

test('in a pool, portions are 4 hours apart and calcium follows bicarbonate by a day', () => {
  const result = plan(POOL, { pH: 7.2, alkalinity: 40, hardness: 100, freeCl: 0 });
  expect(stepOf(result, 'sodiumBicarbonate')).toMatchObject({ times: 2, waitMin: 240 });
  expect(stepOf(result, 'calciumChloride').startAfterMin).toBe(240 + 24 * 60);
  expect(stepOf(result, 'liquidChlorine').startAfterMin).toBe(60);
});

describe('a water change', () => {
  const share = (body, readings) =>
    portionRate(stepOf(plan(body, readings, { units: 'metric' }), 'freshWater'), body) / 1e6;

  test('replaces (reading − target) ÷ (reading − fill)', () => {
    expect(share({ ...TUB, sanitizer: 'salt' }, { salt: 5000 })).toBeCloseTo(0.4, 2);
    expect(
      share(
        { ...TUB, ranges: { hardness: { min: 240, max: 260 } }, fillSource: 'softened' },
        { hardness: 400 },
      ),
    ).toBeCloseTo(150 / 350, 2);
  });

  test('is a third of a pool at most, and all of a spa past one half', () => {
    expect(share(POOL, { cya: 200 })).toBeCloseTo(1 / 3, 3);
    expect(share(TUB, { cya: 61 })).toBe(1);
  });

  test('is guidance only at the threshold', () => {
    expect(plan(TUB, { cya: 60 })).toMatchObject({
      steps: [],
      held: [{ reading: 'cya', reason: 'dilutesOverTime' }],
    });
  });

  test('is left out when the fill water is too hard, and dosing goes on', () => {
    const result = plan({ ...TUB, fillSource: 'well' }, { hardness: 500, pH: 8, alkalinity: 100 });
    expect(chemicals(result)).toEqual(['sodiumBisulfate']);
    expect(result.held).toEqual([{ reading: 'hardness', reason: 'fillWaterTooHard' }]);
  });

  test('holds other doses, except for a pH in the danger band', () => {
    expect(chemicals(plan(POOL, { cya: 100, pH: 8, alkalinity: 100 }))).toEqual(['freshWater']);
    expect(chemicals(plan(POOL, { cya: 100, pH: 8.6, alkalinity: 100 }))).toEqual([
      'freshWater',
      'muriaticAcid',
    ]);
  });
});
