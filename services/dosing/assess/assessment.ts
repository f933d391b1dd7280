import { Decimal } from 'decimal.js';
import type { Symptom } from '../../../types/condition';
import type { Finding, PlanRequest, RecentDose } from '../../../types/plan';
import type { Chemical } from '../../../types/products';
import { MAX_SAFE_SANITIZER_PPM, type Readings } from '../../../types/readings';
import { modelWater } from '../model/baselines';
import type { Water } from '../model/water';
import {
  chlorineToMatch,
  idealRanges,
  isChlorinePool,
  sanitizerReading,
  type Ranges,
} from '../ranges';
import { findingsOf, type Findings } from './findings';
import { symptomsOf } from './symptoms';

const LEAST_STEADY_ALKALINITY = 20;
const MOST_COMBINED_CHLORINE = 0.5;
const BLEACHING_HOURS = 2;
const ALGAE_TREATMENT_HOURS = 48;

type Conflict = 'totalBelowFree' | 'chlorineAndBromine';

/** What the test says, before anything is added. */
export interface Assessment extends PlanRequest {
  ranges: Ranges;
  findings: Findings;
  /** The finding for the body's own sanitizer. */
  sanitizer: Finding | undefined;
  symptoms: Symptom[];
  water: Water;
  conflicts: Conflict[];
  hasChloramines: boolean;
  sanitizerVeryHigh: boolean;
  /** The sanitizer reads 0 soon after a shock, which can bleach its pad. */
  mayBeBleached: boolean;
  hasAlgae: boolean;
  hasBiofilm: boolean;
  hasMetal: boolean;
  /** Why no dose may rest on the pH, if none may. */
  phDoubt: 'phUntested' | 'phPadFalse' | 'phUnsteady' | null;
}

function conflictsIn({ freeCl, totalCl, bromine }: Readings): Conflict[] {
  const conflicts: Conflict[] = [];
  if (freeCl !== null && totalCl !== null && totalCl < freeCl) conflicts.push('totalBelowFree');
  if ((freeCl ?? totalCl) !== null && bromine !== null) conflicts.push('chlorineAndBromine');
  return conflicts;
}

/** Clear green water with enough sanitizer to rule algae out is copper. */
function greenIsMetal({ body, readings, condition }: PlanRequest, sanitizer?: Finding): boolean {
  if (condition.clarity !== 'clear' || condition.deposits === 'slime') return false;
  if (!sanitizer || sanitizer.level === 'low') return false;
  if (!isChlorinePool(body)) return true;
  return readings.cya !== null && sanitizer.value > chlorineToMatch(readings.cya);
}

function doubtPh(request: PlanRequest, water: Water, padIsFalse: boolean): Assessment['phDoubt'] {
  if (request.firstFill) return null;
  if (request.readings.pH === null) return 'phUntested';
  if (padIsFalse) return 'phPadFalse';
  return water.alkalinity < LEAST_STEADY_ALKALINITY || water.carbon === 0 ? 'phUnsteady' : null;
}

export function assess(request: PlanRequest): Assessment {
  const { body, readings, condition, recentDoses } = request;
  const { freeCl, totalCl, bromine } = readings;
  const findings = findingsOf(body, readings);
  const sanitizer = findings[sanitizerReading(body)];
  const water = modelWater(body, readings);
  const sanitizerVeryHigh =
    readings.sanitizerOffScale || Math.max(freeCl ?? 0, bromine ?? 0) > MAX_SAFE_SANITIZER_PPM;
  const hasSlime = condition.deposits === 'slime';
  const mayBeBleached =
    sanitizer?.value === 0 &&
    recentDoses.some((dose) => dose.shock && dose.hoursAgo <= BLEACHING_HOURS);
  // Adequate sanitizer does not rule algae out when it comes from the shock for that algae.
  const isTreatingAlgae = recentDoses.some(
    (dose) => dose.forAlgae && dose.hoursAgo < ALGAE_TREATMENT_HOURS,
  );
  const hasGreenAlgae =
    condition.color === 'green' && (isTreatingAlgae || !greenIsMetal(request, sanitizer));
  return {
    ...request,
    ranges: idealRanges(body),
    findings,
    sanitizer,
    symptoms: symptomsOf(condition),
    water,
    conflicts: conflictsIn(readings),
    hasChloramines:
      freeCl !== null &&
      totalCl !== null &&
      Decimal.sub(totalCl, freeCl).gt(MOST_COMBINED_CHLORINE),
    sanitizerVeryHigh,
    mayBeBleached,
    hasAlgae: hasGreenAlgae || (hasSlime && body.type === 'pool'),
    hasBiofilm: hasSlime && body.type !== 'pool',
    hasMetal: condition.color !== 'clear' && !hasGreenAlgae,
    phDoubt: doubtPh(request, water, sanitizerVeryHigh || mayBeBleached),
  };
}

/** The minutes from the test until every dose in `recentDoses` has mixed. */
export const getRemainingMixingMin = (recentDoses: RecentDose[]): number =>
  Math.round(
    Math.max(0, ...recentDoses.map(({ mixingMin, hoursAgo }) => mixingMin - hoursAgo * 60)),
  );

/** The hours for which a product is not repeated, because its effect has not yet shown. */
export const LINGERS_HOURS: Partial<Record<Chemical, number>> = {
  cyanuricAcid: 7 * 24,
  mps: 48,
  salt: 24,
  clarifier: 48,
  enzyme: 48,
  sequestrant: 48,
  phosphateRemover: 24,
};

export const isLingering = (request: PlanRequest, chemical: Chemical): boolean =>
  request.recentDoses.some(
    (dose) => dose.chemical === chemical && dose.hoursAgo < (LINGERS_HOURS[chemical] ?? 0),
  );
