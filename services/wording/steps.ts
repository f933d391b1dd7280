import type { DoseStep, Effect, Measure, Purpose } from '../../types/dose-step';
import type { Basis, Plan } from '../../types/plan';
import { hasTicks } from '../body-log';
import { isProduct } from '../dosing/products';
import { hasJets, idealRanges } from '../dosing/ranges';
import { MIXING_MIN, neverWaits } from '../dosing/schedule';
import {
  isDone,
  isFullChange,
  getRemainingWaitMin,
  findBypassedStep,
  type NextStep,
} from '../plan-progress';
import { spellMeasure, spellInteger } from './amounts';
import { formatList, lowercaseFirst, compactTexts } from './grammar';
import { READING_NAMES, getSanitizerWord } from './names';
import { formatLevel, formatValue } from './numbers';
import { HAZARD_TEXTS, PRODUCT_WORDS, formatProductName } from './products';
import { formatAge, formatDuration, spellDuration } from './time';

export function getStepTitle(step: DoseStep, basis: Basis): string {
  const titles: Record<Purpose, string> = {
    changeWater: isFullChange(step) ? 'Drain and refill' : 'Replace some water',
    raiseAlkalinity: 'Raise alkalinity',
    lowerAlkalinity: 'Lower alkalinity',
    lowerPh: 'Lower pH',
    raisePh: 'Raise pH',
    aerate: 'Raise pH with air',
    raiseHardness: 'Raise hardness',
    raiseSalt: 'Add salt',
    bankBromide: 'Add bromide',
    bindMinerals: 'Control metal and scale',
    sanitize: `Raise ${getSanitizerWord(basis)}`,
    shock: 'Shock the water',
    oxidize: 'Oxidize the water',
    raiseStabilizer: 'Add stabilizer',
    removePhosphate: 'Remove phosphate',
    clarify: 'Clear the water',
    digestOils: 'Break down foam',
  };
  return titles[step.purpose];
}

export const getMeasure = ({ amount, unit }: DoseStep): Measure | null =>
  amount && unit ? { amount, unit } : null;

const formatPh = (value: number): string => formatValue('pH', value);

/** The line under the amount. */
export function describeProduct(step: DoseStep): string {
  if (isProduct(step.chemical)) return formatProductName(step.chemical, step.strengthPercent);
  if (step.chemical === 'air') return 'Air only, no product';
  const percent = Math.round((step.working?.change ?? 0) * 100);
  return isFullChange(step) ? 'Fresh water, all of it' : `Fresh water, ${percent}% of the total`;
}

export const formatEffect = ({ reading, from, to }: Effect): string =>
  `${READING_NAMES[reading]} ${formatValue(reading, from)} → ${formatLevel(reading, to)}`;

const describeAeration = (basis: Basis): string =>
  hasJets(basis)
    ? 'run the jets with the air valves open and the cover off'
    : basis.type === 'pool'
      ? 'point the return jets up, or run a fountain, to churn the surface'
      : 'keep the surface churning with the pump or an air stone, lid off';

function describeCirculation(step: DoseStep, basis: Basis): string {
  if (basis.type === 'pool') return 'Pump on';
  const moving =
    hasJets(basis) && step.purpose !== 'raiseSalt'
      ? 'Jets on'
      : hasJets(basis)
        ? 'Pump on'
        : 'Pump or stir';
  if (neverWaits(step)) return `${moving}, cover open`;
  const movesPh = step.effects.some(({ reading }) => reading === 'pH' || reading === 'alkalinity');
  return hasJets(basis) && movesPh
    ? `${moving}, air ${step.chemical === 'air' ? 'on' : 'off'}`
    : moving;
}

/** "Wait 30 min · Jets on, air off", counting down once a portion is ticked. */
export function describeWait(step: DoseStep, basis: Basis, now: Date): string {
  const remaining = getRemainingWaitMin(step, now);
  if (remaining === 0 && isDone(step)) return 'Finished';
  const wait = formatDuration(step.waitMin);
  const planned =
    step.chemical === 'air'
      ? `Check pH every ${wait}`
      : `Wait ${wait}${step.times > 1 ? ' after each' : ''}`;
  return `${remaining > 0 ? `${formatDuration(remaining)} left of ${wait}` : planned} · ${describeCirculation(step, basis)}`;
}

/** When the step is due. `next` is null for a plan that is closed or finished. */
export function describeTiming(
  step: DoseStep,
  plan: Plan,
  next: NextStep | null,
  now: Date,
): string {
  const lastTick = step.doneAt.at(-1);
  if (lastTick && isDone(step)) return `Done ${formatAge(lastTick, now)}`;
  if (!next) return lastTick ? 'Partly done' : 'Not done';
  if (next.step.group === step.group)
    return next.inMin > 0 ? `In ${formatDuration(next.inMin)}` : 'Now';
  if (step.order < next.step.order) return `After step ${next.step.order}`;
  const bypassedStep = findBypassedStep(plan, step);
  if (bypassedStep) return `Without waiting for step ${bypassedStep.order}`;
  const isOnSchedule = next.step.order === 1 && !hasTicks({ plan });
  return isOnSchedule ? `After ${formatDuration(step.startAfterMin)}` : 'Later';
}

/** Safety-relevant instructions. They are shown even while the step is collapsed. */
export function getStepInstructions(step: DoseStep, plan: Plan): string[] {
  const { basis } = plan;
  const { purpose, times, aerateToPh } = step;
  const isChange = purpose === 'changeWater';
  const together = plan.steps.filter((other) => other !== step && other.group === step.group);
  const slow = findBypassedStep(plan, step);
  return compactTexts(
    isChange &&
      plan.flags.includes('biofilm') &&
      'First run a pipe purge product through the old water, as its label says. Scrub the shell and clean the filter before you refill.',
    isChange &&
      (basis.type === 'pool'
        ? 'Never take out more than this. A low water level can ruin a liner or let groundwater lift the shell.'
        : 'Switch the power off before you drain, and on again only when it is full.'),
    isFullChange(step) && 'When this plan is done, log the refill on the Drain screen.',
    purpose === 'aerate' &&
      `Test with a strip as you ${describeAeration(basis)}. Stop when pH gets there.`,
    purpose !== 'aerate' &&
      aerateToPh !== null &&
      `Before ${times > 1 ? 'each portion' : 'you add it'}, check pH with a strip. If it is under ${formatPh(aerateToPh)}, ${describeAeration(basis)} until it gets there. Check ${hasJets(basis) ? 'every 30 min' : 'daily'}.`,
    purpose === 'raisePh' &&
      times > 1 &&
      `Test pH between portions. Stop early if it reads ${formatPh(idealRanges(basis).pH.max - 0.2)} or more.`,
    HAZARD_TEXTS[step.chemical],
    slow &&
      `Don’t wait for step ${slow.order} to finish. Just keep ${MIXING_MIN} min between this and any other product.`,
    neverWaits(step) && 'Retest before anyone gets in.',
    together.length > 0 &&
      `Can add together with step${together.length > 1 ? 's' : ''} ${formatList(together.map(({ order }) => String(order)))}: one after another, never mixed in one container.`,
    step.estimate &&
      'This amount is an estimate, because a reading that it depends on was not tested.',
    step.fallsShort && 'This is as far as one plan can safely go. Retest afterward for the rest.',
  );
}

/** The portions not yet done, as a sentence for a voice or a screen reader. */
export function formatSpokenStep(step: DoseStep, basis: Basis): string {
  const measure = getMeasure(step);
  if (!measure)
    return `${describeAeration(basis)} until pH reads ${formatPh(step.aerateToPh ?? 0)}`;
  const wait = `wait ${spellDuration(step.waitMin)}`;
  if (!isProduct(step.chemical)) {
    return `replace ${isFullChange(step) ? 'all' : spellMeasure(measure)} of the water, and ${wait}`;
  }
  const remaining = step.times - step.doneAt.length;
  const portion = compactTexts(
    step.aerateToPh !== null &&
      `check pH. If it is under ${formatPh(step.aerateToPh)}, ${describeAeration(basis)} until it gets there. Then`,
    `add ${spellMeasure(measure)} of ${lowercaseFirst(PRODUCT_WORDS[step.chemical].shelf)}, and ${wait}`,
  ).join(' ');
  return remaining > 1 ? `${portion}. Do that ${spellInteger(remaining)} times` : portion;
}
