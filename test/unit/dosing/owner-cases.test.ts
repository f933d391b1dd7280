import { chemicals, fixtureLines, planFor } from '../../support/plans';

test.each(fixtureLines('owner-cases.jsonl'))('$why', ({ request, expect: wanted }) => {
  const { steps = [], noSteps = [], noFlags = [], ...verdict } = wanted;
  const result = planFor(request);
  expect(result).toMatchObject(verdict);
  expect(chemicals(result).filter((chemical) => steps.includes(chemical))).toEqual(steps);
  expect(chemicals(result).filter((chemical) => noSteps.includes(chemical))).toEqual([]);
  expect(result.flags.filter((flag) => noFlags.includes(flag))).toEqual([]);
});
