import { NORMAL_CONDITION } from '../../types/condition';
import {
  STATUSES,
  type Basis,
  type Note,
  type Plan,
  type PlanRequest,
  type Refusal,
} from '../../types/plan';
import { READINGS, READING_LIMITS, type Readings } from '../../types/readings';
import { flagsOf, notesOf } from './assess/advisories';
import { assess } from './assess/assessment';
import { diagnose } from './assess/diagnoses';
import { judgeSoak } from './assess/soak';
import { fillReadings } from './model/baselines';
import { expectedWater, heldReadings, needsRetest } from './outlook';
import { countedReadings } from './ranges';
import { runStages } from './run-stages';
import { schedule } from './schedule';

export const basisOf = ({ type, volumeLitres, sanitizer, ozoneOrUv, ranges }: Basis): Basis => ({
  type,
  volumeLitres,
  sanitizer,
  ozoneOrUv,
  ranges,
});

function clamped(readings: Readings): Readings {
  const result = { ...readings };
  for (const reading of READINGS) {
    const value = readings[reading];
    const { min, max } = READING_LIMITS[reading];
    if (value !== null) result[reading] = Math.min(max, Math.max(min, value));
  }
  return result;
}

/** The dose engine. Pure: the same request always gives the same plan. */
export function planTreatment(request: PlanRequest): Plan | Refusal {
  const { body, firstFill } = request;
  const readings = firstFill ? fillReadings(body) : clamped(request.readings);
  const condition = firstFill ? NORMAL_CONDITION : request.condition;
  const test = assess({ ...request, readings, condition });
  const findings = Object.values(test.findings);
  const diagnoses = diagnose(test);

  const statuses = [...findings, ...diagnoses].map(({ status }) => status);
  if (test.conflicts.length > 0 || test.hasChloramines) statuses.push('adjust');
  if (test.sanitizerVeryHigh) statuses.push('urgent');
  // Readings that do not count for this body, such as total chlorine alone, must not give Balanced.
  if (statuses.length === 0) return { refused: 'nothingTested' };

  const result = runStages(test);
  const steps = schedule(body, result.treatment.steps);
  const held = heldReadings(test, result);
  const expected = expectedWater(test, result.treatment);

  const notes: Note[] = [...notesOf(test), ...result.notes];
  if (condition.deposits === 'scale')
    notes.push({ code: 'saturation', value: expected.saturationIndex });
  if (!firstFill && READINGS.some((reading) => readings[reading] !== request.readings[reading])) {
    notes.push({ code: 'readingClamped' });
  }

  return {
    status: STATUSES.findLast((status) => statuses.includes(status)) ?? 'balanced',
    ...judgeSoak(test, steps),
    flags: flagsOf(test, needsRetest(test, result.treatment, held)),
    steps,
    held,
    expected,
    findings,
    notTested: countedReadings(body).filter((reading) => !test.findings[reading]),
    diagnoses,
    notes: [...new Map(notes.map((note) => [note.code, note])).values()],
    basis: basisOf(body),
  };
}
