import { getDrainSchedule, getIntervalDays } from '../../../services/drain-schedule';

const TUB = { type: 'hotTub', volumeLitres: 1500, bathers: 2, usesPerWeek: 7 };

const createLog = (drainedAt, tests = []) => ({
  tests,
  lastDrain: drainedAt && { at: new Date(drainedAt).toISOString() },
});

test.each([
  ['the formula: 1500 / 3.785 / 3 / 2', {}, 66],
  ['the spa minimum', { bathers: 20 }, 30],
  ['the spa maximum', { type: 'swimSpa', volumeLitres: 8000 }, 120],
  ['no uses', { usesPerWeek: 0 }, 120],
  ['a cold plunge: 300 / 3.785 / 3 / 2', { type: 'coldPlunge', volumeLitres: 300 }, 13],
  ['the cold plunge minimum', { type: 'coldPlunge', volumeLitres: 300, bathers: 6 }, 7],
  ['the cold plunge maximum', { type: 'coldPlunge', usesPerWeek: 0 }, 30],
])('the interval follows %s', (_name, changes, expectedDays) => {
  expect(getIntervalDays({ ...TUB, ...changes })).toBe(expectedDays);
});

// `jest.config.js` sets the time zone to New York, whose clocks change on March 14 and November 7.
describe('daylight saving', () => {
  test('the tests run in a time zone that has it', () => {
    expect(
      new Date('2027-01-01').getTimezoneOffset() - new Date('2027-07-01').getTimezoneOffset(),
    ).toBe(60);
  });

  test.each([
    ['2027-03-01T23:30', '2027-05-06T00:00'],
    ['2027-10-01T00:30', '2027-12-06T00:00'],
  ])('a drain at %s is due 66 calendar days later', (drainedAt, expected) => {
    expect(getDrainSchedule(TUB, createLog(drainedAt), new Date(drainedAt))).toEqual({
      kind: 'due',
      dueOn: new Date(expected),
      daysLeft: 66,
    });
  });
});

test('the minute after the due date is one day overdue', () => {
  expect(
    getDrainSchedule(TUB, createLog('2027-03-01T12:00'), new Date('2027-05-07T00:01')).daysLeft,
  ).toBe(-1);
});

test('a spa with no drain has no due date', () => {
  expect(getDrainSchedule(TUB, createLog(null), new Date()).kind).toBe('neverLogged');
});

test.each([
  [600, 'saved', 'asNeeded'],
  [601, 'saved', 'partialChange'],
  [900, 'discarded', 'asNeeded'],
])('a pool with hardness %d in a %s test is %s', (hardness, state, expectedKind) => {
  const log = createLog(null, [
    { state, plan: {}, takenAt: '2027-03-01T12:00:00Z', readings: { hardness } },
  ]);
  expect(getDrainSchedule({ ...TUB, type: 'pool' }, log, new Date('2027-03-02')).kind).toBe(
    expectedKind,
  );
});
