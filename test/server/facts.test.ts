import { computeAdviceFacts, computeTrendFacts } from '../../server/facts';
import { SHARED_BODY, createSharedTest } from './support/requests';

const compareTests = (previous, test) => computeAdviceFacts({ body: SHARED_BODY, previous, test });

test.each([
  [8.4, 8, 'improved'],
  [8, 7.8, 'improved'],
  [7.5, 7, 'worsened'],
  [8, 6.6, 'worsened'],
  [8, 8, 'unchanged'],
  [7.3, 7.7, 'stillInRange'],
])('pH from %d to %d is %s', (from, to, outcome) => {
  const { changes } = compareTests(
    createSharedTest(1, { pH: from }),
    createSharedTest(2, { pH: to }),
  );
  expect(changes).toEqual([{ reading: 'pH', from, to, outcome }]);
});

test('the previous steps are split by whether they were done', () => {
  const previous = createSharedTest(1, { pH: 8, alkalinity: 60 });
  previous.steps[0].timesDone = 1;
  expect(compareTests(previous, createSharedTest(2, { pH: 8 })).previous).toMatchObject({
    stepsDone: ['raiseAlkalinity'],
    stepsNotDone: ['lowerPh'],
  });
});

test('a symptom that is gone is listed as cleared', () => {
  const previous = createSharedTest(1, { pH: 7.5 }, { clarity: 'hazy' });
  expect(compareTests(previous, createSharedTest(2, { pH: 7.5 })).clearedSymptoms).toEqual([
    'clarity: hazy',
  ]);
});

test('drift is the slope per week', () => {
  const tests = [
    createSharedTest(1, { pH: 7.4 }),
    createSharedTest(8, { pH: 7.6 }),
    createSharedTest(22, { pH: 8 }),
  ];
  expect(computeTrendFacts({ body: SHARED_BODY, tests }).drift).toEqual([
    { reading: 'pH', testCount: 3, lowCount: 0, highCount: 1, changePerWeek: 0.2 },
  ]);
});

test('tests on one day have no drift', () => {
  const tests = [createSharedTest(1, { pH: 7.4 }), createSharedTest(1, { pH: 8 })];
  expect(computeTrendFacts({ body: SHARED_BODY, tests }).drift[0].changePerWeek).toBeNull();
});
