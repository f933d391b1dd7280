import type { Purpose } from '../../types/dose-step';
import type { Note } from '../../types/plan';
import type { Assessment } from './assess/assessment';
import { restorePh } from './stages/aeration';
import { raiseAlkalinity } from './stages/alkalinity';
import { bankBromide, bindMinerals, clarify, digestOils } from './stages/label-doses';
import { raiseHardness, raiseSalt, raiseStabilizer, removePhosphate } from './stages/levels';
import { oxidize } from './stages/oxidizer';
import { PH_PURPOSES, adjustPh } from './stages/ph';
import { sanitize } from './stages/sanitizer';
import type { Holds, Stage } from './stages/stage';
import { changeWater } from './stages/water-change';
import {
  follow,
  reportedLevel,
  type Dose,
  type Treatment,
  type UnscheduledStep,
} from './treatment';

/** After a water change, these doses wait for the retest. */
const unlessDiluted =
  (stage: Stage): Stage =>
  (test, treatment) =>
    treatment.freshShare > 0 ? {} : stage(test, treatment);

/** The order of every plan, with the purposes that each stage's step can have. */
const STAGES: [Stage, readonly Purpose[]][] = [
  [changeWater, ['changeWater']],
  [raiseAlkalinity, ['raiseAlkalinity']],
  [adjustPh, PH_PURPOSES],
  [restorePh, ['aerate']],
  [unlessDiluted(raiseHardness), ['raiseHardness']],
  [unlessDiluted(raiseSalt), ['raiseSalt']],
  [unlessDiluted(bindMinerals), ['bindMinerals']],
  [bankBromide, ['bankBromide']],
  [sanitize, ['sanitize', 'shock']],
  [unlessDiluted(oxidize), ['oxidize']],
  [unlessDiluted(raiseStabilizer), ['raiseStabilizer']],
  [unlessDiluted(removePhosphate), ['removePhosphate']],
  [unlessDiluted(clarify), ['clarify']],
  [unlessDiluted(digestOils), ['digestOils']],
];

function withDose(test: Assessment, before: Treatment, dose: Dose | undefined): Treatment {
  if (!dose) return before;
  const { treats, ...addition } = dose;
  const after = follow(test.body, before, addition);
  const effects = treats.map((reading) => ({
    reading,
    from: reportedLevel(before, reading),
    to: reportedLevel(after, reading),
  }));
  return { ...after, steps: [...before.steps, { doneAt: [], ...addition, effects }] };
}

/** Puts a step that was started back in the plan, with this many portions. */
const withStarted = (
  test: Assessment,
  before: Treatment,
  step: UnscheduledStep,
  times: number,
): Treatment =>
  withDose(test, before, { ...step, times, treats: step.effects.map(({ reading }) => reading) });

export interface StagesResult {
  treatment: Treatment;
  holds: Holds;
  notes: Note[];
}

export function runStages(test: Assessment): StagesResult {
  let treatment: Treatment = {
    water: test.water,
    sanitizer: test.sanitizer?.value ?? null,
    phosphatePpb: test.readings.phosphatePpb ?? 0,
    freshShare: 0,
    steps: [],
  };
  const holds: Holds = {};
  const notes: Note[] = [];

  for (const [stage, purposes] of STAGES) {
    const { dose, ...remarks } = stage(test, treatment);
    Object.assign(holds, remarks.holds);
    notes.push(...(remarks.notes ?? []));

    const earlier = test.previousSteps.filter((step) => purposes.includes(step.purpose));
    const started = earlier.filter((step) => step.doneAt.length > 0);
    const [first] = started;
    if (!first) {
      treatment = withDose(test, treatment, dose);
      continue;
    }
    // What was poured stays. The rest is planned again only if the product is another one now.
    const keepsProduct =
      earlier.length === 1 &&
      first.chemical === dose?.chemical &&
      first.strengthPercent === dose.strengthPercent;
    for (const step of started) {
      treatment = withStarted(
        test,
        treatment,
        step,
        keepsProduct ? step.times : step.doneAt.length,
      );
    }
    if (!keepsProduct && earlier.some((step) => step.doneAt.length < step.times)) {
      treatment = withDose(test, treatment, stage(test, treatment).dose);
    }
  }
  return { treatment, holds, notes };
}
