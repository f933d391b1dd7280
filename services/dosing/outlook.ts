import type { Finding, Held, Plan } from '../../types/plan';
import type { HoldReason } from '../../types/reasons';
import type { Assessment } from './assess/assessment';
import { isOutOfRange } from './assess/findings';
import { saturationIndex } from './model/water';
import { countedReadings, isAbove, isWithin } from './ranges';
import type { StagesResult } from './run-stages';
import { levelOf, reportedLevel, type Treatment } from './treatment';

const isTreated = ({ steps }: Treatment, reading: Finding['reading']): boolean =>
  steps.some((step) => step.effects.some((effect) => effect.reading === reading));

/** The water after all steps, for each reading that was tested or that a step sets. */
export function expectedWater(test: Assessment, treatment: Treatment): Plan['expected'] {
  const expected: Plan['expected'] = {};
  for (const reading of countedReadings(test.body)) {
    if (reading === 'pH' && test.phDoubt) continue;
    if (test.findings[reading] || isTreated(treatment, reading)) {
      expected[reading] = reportedLevel(treatment, reading);
    }
  }
  if (expected.pH && expected.alkalinity && expected.hardness) {
    const index = saturationIndex(treatment.water);
    if (Number.isFinite(index)) expected.saturationIndex = Number(index.toFixed(2));
  }
  return expected;
}

function reasonFor(
  finding: Finding,
  test: Assessment,
  { treatment, holds }: StagesResult,
): HoldReason {
  const { reading, range } = finding;
  const stated = holds[reading];
  if (finding === test.sanitizer && stated) return stated;
  if (treatment.freshShare > 0 && stated !== 'fillWaterTooHard') return 'afterWaterChange';
  const isKnown = !(reading === 'pH' && test.phDoubt);
  if (isKnown && isWithin(levelOf(treatment, reading), range)) return 'fixedByOtherSteps';
  return stated ?? 'afterRetest';
}

/** Each reading that is out of range and has no step of its own, with the reason. */
export function heldReadings(test: Assessment, result: StagesResult): Held[] {
  return Object.values(test.findings).flatMap((finding): Held[] => {
    const { reading, value } = finding;
    if (isTreated(result.treatment, reading)) return [];
    if (isOutOfRange(finding)) return [{ reading, reason: reasonFor(finding, test, result) }];
    return isAbove(value, test.ranges[reading]) ? [{ reading, reason: 'neededForStabilizer' }] : [];
  });
}

const FINAL_REASONS: HoldReason[] = [
  'fixedByOtherSteps',
  'neededForStabilizer',
  'dilutesOverTime',
  'fillWaterTooHard',
  'poolsOnly',
];

/** Whether this plan leaves work that only another test can size. */
export const needsRetest = (test: Assessment, treatment: Treatment, held: Held[]): boolean =>
  test.conflicts.length > 0 ||
  test.phDoubt === 'phUnsteady' ||
  test.hasAlgae ||
  treatment.freshShare > 0 ||
  treatment.steps.some((step) => step.fallsShort || step.purpose === 'shock') ||
  (isTreated(treatment, 'pH') && isAbove(treatment.water.alkalinity, test.ranges.alkalinity)) ||
  held.some(({ reason }) => !FINAL_REASONS.includes(reason));
