import type { BodySpec } from '../../types/body';
import type { DoseStep, Purpose } from '../../types/dose-step';
import { hasJets } from './ranges';
import type { UnscheduledStep } from './treatment';

type Body = Pick<BodySpec, 'type'>;
type HasPurpose = { purpose: Purpose };

/** Long enough for any product to spread through the water. */
export const MIXING_MIN = 30;
export const DAY_MIN = 24 * 60;
const POOL_PORTION_GAP_MIN = 4 * 60;
const LATEST_SANITIZER_MIN = 8 * 60;

/** These can go in together, and nobody has to stay out for them. */
export const isGentle = ({ purpose }: HasPurpose): boolean =>
  purpose === 'removePhosphate' || purpose === 'clarify' || purpose === 'digestOils';

export const isSlow = (step: Pick<DoseStep, 'waitMin' | 'aerateToPh'>): boolean =>
  step.waitMin > MIXING_MIN || step.aerateToPh !== null;

/** Water must not go unprotected while a slow step runs. */
export const neverWaits = ({ purpose }: HasPurpose): boolean =>
  purpose === 'sanitize' || purpose === 'shock' || purpose === 'oxidize';

/** In a pool, calcium on top of fresh bicarbonate or soda ash turns the water white. */
export const needsDayAfter = (body: Body, step: HasPurpose, earlier: HasPurpose): boolean =>
  body.type === 'pool' &&
  step.purpose === 'raiseHardness' &&
  (earlier.purpose === 'raiseAlkalinity' || earlier.purpose === 'raisePh');

const aerationCheckMin = (body: Body): number => (hasJets(body) ? MIXING_MIN : DAY_MIN);

function waitAfter(body: Body, step: UnscheduledStep, portions: number): number {
  if (step.purpose === 'aerate') return aerationCheckMin(body);
  if (step.purpose === 'raiseSalt') return DAY_MIN;
  if (neverWaits(step)) return 20;
  if (isGentle(step) || step.purpose === 'raiseStabilizer' || step.purpose === 'bankBromide')
    return 15;
  return body.type === 'pool' && portions > 1 ? POOL_PORTION_GAP_MIN : MIXING_MIN;
}

/** Numbers the steps and places them on the clock. Each aeration counts as one check of the pH. */
export function schedule(body: Body, unscheduled: UnscheduledStep[]): DoseStep[] {
  const steps: DoseStep[] = [];
  let clock = 0;
  let fastClock = 0;
  for (const step of unscheduled) {
    const previous = steps.at(-1);
    const joins = previous !== undefined && isGentle(previous) && isGentle(step);
    // A change of product midway leaves one job in two steps.
    const portions = unscheduled
      .filter(({ purpose }) => purpose === step.purpose)
      .reduce((sum, { times }) => sum + times, 0);
    const waitMin = waitAfter(body, step, portions);

    const dayAfter = steps
      .filter((earlier) => needsDayAfter(body, step, earlier))
      .map((earlier) => earlier.startAfterMin + (earlier.times - 1) * earlier.waitMin + DAY_MIN);
    const inTurn = neverWaits(step) ? fastClock : Math.max(clock, ...dayAfter);
    const startAfterMin = joins ? previous.startAfterMin : inTurn;

    const aeratesFirst = step.aerateToPh !== null && step.purpose !== 'aerate';
    const duration = step.times * (waitMin + (aeratesFirst ? aerationCheckMin(body) : 0));
    clock = Math.max(clock, startAfterMin + duration);
    fastClock = Math.min(
      fastClock + (isSlow({ ...step, waitMin }) ? MIXING_MIN : duration),
      LATEST_SANITIZER_MIN,
    );

    const group = (previous?.group ?? 0) + (joins ? 0 : 1);
    steps.push({ ...step, order: steps.length + 1, group, waitMin, startAfterMin, jets: 'on' });
  }
  return steps;
}
