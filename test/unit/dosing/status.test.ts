import { POOL, TUB, codes, plan } from '../../support/plans';

const GOOD = { freeCl: 4, pH: 7.5 };
const BROMINE = { ...TUB, sanitizer: 'bromine' };

test.each([
  ['mid-range', TUB, { ...GOOD, alkalinity: 100 }, 'balanced'],
  ['a range edge', TUB, { pH: 7.2 }, 'fair'],
  ['exactly a tenth inside', TUB, { freeCl: 3.2 }, 'fair'],
  ['past a tenth inside', TUB, { freeCl: 3.3, alkalinity: 85 }, 'balanced'],
  ['zero CYA and phosphate in a spa', TUB, { cya: 0, phosphatePpb: 0 }, 'balanced'],
  ['CYA 40 in a spa', TUB, { cya: 40 }, 'adjust'],
  ['CYA on bromine', BROMINE, { bromine: 4, cya: 200 }, 'balanced'],
  ['salt without a salt system', TUB, { ...GOOD, salt: 6000 }, 'balanced'],
  ['chlorine 2 with the add-on', { ...TUB, ozoneOrUv: true }, { freeCl: 2 }, 'balanced'],
  ['bromine 2 with the add-on', { ...BROMINE, ozoneOrUv: true }, { bromine: 2 }, 'adjust'],
  ['a cold plunge', { ...TUB, type: 'coldPlunge' }, { freeCl: 2, hardness: 170 }, 'balanced'],
  ['the danger edges', TUB, { freeCl: 10, pH: 6.8 }, 'adjust'],
  ['pH 8.3', TUB, { pH: 8.3 }, 'urgent'],
  ['no sanitizer, with bathers', TUB, { freeCl: 0 }, 'urgent'],
  ['no sanitizer, unused', { ...TUB, usesPerWeek: 0 }, { freeCl: 0 }, 'adjust'],
  ['combined chlorine of exactly 0.5', POOL, { freeCl: 1.7, totalCl: 2.2 }, 'balanced'],
  ['combined chlorine of 0.6', POOL, { freeCl: 1.7, totalCl: 2.3 }, 'adjust'],
  ['chlorine beside bromine', TUB, { freeCl: 4, bromine: 4 }, 'adjust'],
  [
    'an own range',
    { ...TUB, ranges: { alkalinity: { min: 40, max: 80 } } },
    { alkalinity: 60 },
    'balanced',
  ],
])('status of %s', (_, body, readings, status) => {
  expect(plan(body, readings).status).toBe(status);
});

test.each([
  [{ clarity: 'hazy' }, 'fair'],
  [{ foam: 'light' }, 'fair'],
  [{ foam: 'heavy' }, 'adjust'],
  [{ smell: 'musty' }, 'adjust'],
  [{ smell: 'chemical' }, 'adjust'],
  [{ color: 'brown' }, 'adjust'],
  [{ color: 'blue' }, 'adjust'],
  [{ deposits: 'scale' }, 'adjust'],
  [{ clarity: 'cloudy' }, 'urgent'],
  [{ clarity: 'milky' }, 'urgent'],
  [{ color: 'green' }, 'urgent'],
  [{ deposits: 'slime' }, 'urgent'],
])('%j is %s and has likely causes', (condition, status) => {
  const result = plan(TUB, { ...GOOD, alkalinity: 100, hardness: 200 }, { condition });
  expect(result.status).toBe(status);
  expect(result.diagnoses[0].causes.length).toBeGreaterThan(0);
});

test('causes are ranked by the readings', () => {
  const causesAt = (readings) =>
    codes(plan(TUB, readings, { condition: { clarity: 'cloudy' } }).diagnoses[0].causes);
  expect(causesAt({ freeCl: 0, pH: 7.5 })[0]).toBe('lowSanitizer');
  expect(causesAt({ ...GOOD, hardness: 350 })[0]).toBe('highHardness');
  expect(causesAt(GOOD)).not.toContain('lowSanitizer');
});

test('a test with nothing in it is refused', () => {
  expect(plan(TUB, {})).toEqual({ refused: 'nothingTested' });
});

test('fair readings get no dose, and blank ones are listed', () => {
  const result = plan(TUB, { freeCl: 3, pH: 7.8, alkalinity: 80 });
  expect(result.steps).toEqual([]);
  expect(result.notTested).toEqual(['hardness', 'cya', 'phosphatePpb']);
});

test('a reading past the strip is clamped, and the plan says so', () => {
  const result = plan(TUB, { pH: 9.6 });
  expect(result.findings[0].value).toBe(9);
  expect(codes(result.notes)).toContain('readingClamped');
});

test.each([
  [TUB, GOOD, {}, 'yes', []],
  [TUB, { ...GOOD, phosphatePpb: 300 }, { clarity: 'hazy', foam: 'light' }, 'yes', []],
  [POOL, { freeCl: 5, pH: 7.5 }, {}, 'yes', []],
  [POOL, { freeCl: 5.1, pH: 7.5 }, {}, 'wait', ['chlorineHigh']],
  [BROMINE, { bromine: 8, pH: 7.5 }, {}, 'yes', []],
  [BROMINE, { bromine: 8.1, pH: 7.5 }, {}, 'wait', ['bromineHigh']],
  [TUB, { ...GOOD, hardness: 100 }, {}, 'wait', ['stepsPlanned']],
  [TUB, { pH: 7.5 }, {}, 'unknown', ['sanitizerUntested']],
  [TUB, { ...GOOD, totalCl: 3 }, {}, 'unknown', ['conflict']],
  [TUB, { pH: 8 }, {}, 'wait', ['phHigh', 'stepsPlanned', 'sanitizerUntested']],
  [{ ...TUB, usesPerWeek: 0 }, { freeCl: 0, pH: 7.5 }, {}, 'no', ['noSanitizer', 'stepsPlanned']],
  [BROMINE, { sanitizerOffScale: true, pH: 7.5 }, {}, 'no', ['bromineVeryHigh']],
])('can I get in? case %#', (body, readings, condition, soak, reasons) => {
  const result = plan(body, readings, { condition });
  expect([result.soak, codes(result.soakReasons)]).toEqual([soak, reasons]);
});

test('the do-not-soak flag is for every type but a pool', () => {
  expect(plan({ ...TUB, type: 'coldPlunge' }, { freeCl: 10.1 }).flags).toContain('doNotSoak');
  expect(plan(POOL, { freeCl: 12 }).flags).not.toContain('doNotSoak');
});
