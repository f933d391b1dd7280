import { getNextStep } from '../../../services/plan-progress';
import { chemicals } from '../../support/plans';
import { BALANCED_READINGS, launchWithTub, setClock } from '../../support/test-app';

/** Saves a test at noon and ticks its first step. */
async function launchAfterDose(readings, condition) {
  setClock('2027-03-01T12:00');
  const app = await launchWithTub();
  await app.actions.tickTest(await app.saveTest(readings, condition), 1, 1);
  return app;
}

test('a new plan waits for the acid of the previous one to mix', async () => {
  const app = await launchAfterDose({ pH: 8, alkalinity: 100 });
  setClock('2027-03-01T12:02');
  expect(getNextStep(await app.planTest({ freeCl: 0 }), new Date()).inMin).toBe(28);
});

test.each([
  ['12:05', 'wait'],
  ['12:20', 'yes'],
])('a balanced retest at %s after chlorine at noon gives "%s"', async (time, expectedSoak) => {
  const app = await launchAfterDose({ freeCl: 1 });
  setClock(`2027-03-01T${time}`);
  expect((await app.planTest(BALANCED_READINGS)).plan.soak).toBe(expectedSoak);
});

test.each([
  ['2027-03-02T12:00', 'algae'],
  ['2027-03-04T12:00', 'metal'],
])(
  'at %s, after a shock for algae, green water with enough chlorine is %s',
  async (time, expectedFlag) => {
    const app = await launchAfterDose({ freeCl: 0 }, { color: 'green' });
    setClock(time);
    expect((await app.planTest({ freeCl: 5 }, { color: 'green' })).plan.flags).toContain(
      expectedFlag,
    );
  },
);

test('a possibly bleached strip gets no acid', async () => {
  const app = await launchAfterDose({ freeCl: 0 }, { color: 'green' });
  setClock('2027-03-01T13:00');
  expect(chemicals((await app.planTest({ freeCl: 0, pH: 8, alkalinity: 100 })).plan)).toEqual([]);
});

test.each([
  ['clarifier', {}, { clarity: 'hazy' }],
  ['enzyme', {}, { foam: 'light' }],
  ['sequestrant', {}, { color: 'brown' }],
  ['phosphate remover', { phosphatePpb: 300 }, {}],
])('%s is not repeated an hour later', async (_name, readings, condition) => {
  const app = await launchAfterDose(readings, condition);
  setClock('2027-03-01T13:00');
  expect(chemicals((await app.planTest(readings, condition)).plan)).toEqual([]);
});
