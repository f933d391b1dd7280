import { getNextStep, setPortionsDone } from '../../../services/plan-progress';
import { POOL, TUB, plan } from '../../support/plans';

const getTimeAt = (minutes) => new Date(Date.UTC(2027, 2, 1, 12, minutes));
const tickStep = (result, order, minutes = 0) =>
  setPortionsDone(result, order, 1, getTimeAt(minutes));

const getNextStepOf = (result, now) => getNextStep({ plan: result }, now);

test('the next step is due when the previous wait ends', () => {
  const ticked = tickStep(plan(TUB, { pH: 8, alkalinity: 60 }), 1);
  expect(getNextStepOf(ticked, getTimeAt(12))).toMatchObject({
    step: { chemical: 'sodiumBisulfate' },
    inMin: 18,
  });
});

test('sanitizer follows salt after 30 minutes, not 24 hours', () => {
  const ticked = tickStep(plan({ ...POOL, sanitizer: 'salt' }, { freeCl: 0, salt: 2000 }), 1);
  expect(getNextStepOf(ticked, getTimeAt(0))).toMatchObject({
    step: { chemical: 'liquidChlorine' },
    inMin: 30,
  });
});

test('sanitizer goes between the portions of a pool dose', () => {
  const ticked = tickStep(plan(POOL, { freeCl: 0, pH: 8.4, alkalinity: 180 }), 1);
  expect(getNextStepOf(ticked, getTimeAt(0))).toMatchObject({
    step: { chemical: 'liquidChlorine' },
    inMin: 30,
  });
});

test('acid that needs no aeration stays first', () => {
  expect(
    getNextStepOf(plan(POOL, { freeCl: 0, pH: 8.4, alkalinity: 180 }), getTimeAt(0)).step.chemical,
  ).toBe('muriaticAcid');
});

test('sanitizer goes ahead of acid that needs aeration first', () => {
  expect(
    getNextStepOf(plan(POOL, { freeCl: 0, pH: 7.2, alkalinity: 180 }), getTimeAt(0)).step.chemical,
  ).toBe('liquidChlorine');
});

test('calcium follows bicarbonate in a pool after a day', () => {
  const ticked = tickStep(plan(POOL, { pH: 7.5, alkalinity: 70, hardness: 150 }), 1);
  expect(getNextStepOf(ticked, getTimeAt(60))).toMatchObject({
    step: { chemical: 'calciumChloride' },
    inMin: 23 * 60,
  });
});

test('a finished plan has no next step', () => {
  expect(getNextStepOf(tickStep(plan(TUB, { freeCl: 1 }), 1), getTimeAt(0))).toBeNull();
});
