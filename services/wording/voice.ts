import { addMinutes } from 'date-fns/addMinutes';
import type { WaterBody } from '../../types/body';
import type { DoseStep } from '../../types/dose-step';
import type { Plan } from '../../types/plan';
import type { BodyLog, PlannedTest } from '../../types/records';
import type { VoiceReplies } from '../../types/voice';
import { findLatestSaved, hasTicks } from '../body-log';
import { getNextStep, findBypassedStep, getRemainingSteps } from '../plan-progress';
import { isActionable, isOpen, getValidity, type Validity } from '../test-validity';
import { spellInteger } from './amounts';
import { SYMPTOM_NAMES } from './diagnoses';
import { capitalizeFirst, lowercaseFirst, compactTexts } from './grammar';
import { READING_NAMES, STATUS_NAMES } from './names';
import { VALIDITY_TEXTS, describeSoakReasons } from './soak';
import { formatSpokenStep } from './steps';
import { formatDate, formatDateTime } from './time';
import { getWarnings } from './warnings';

const STEP_OPENERS = ['First', 'Next', 'Then'];

const BYPASS_OPENER =
  'Without waiting for that to finish, but thirty minutes apart from any other product';

const LEVEL_PHRASES = {
  low: 'is low',
  nearLow: 'is at the low end',
  ideal: 'is ideal',
  nearHigh: 'is at the high end',
  high: 'is high',
};

/** The first finding that is as bad as the status. */
function describeTopIssue(plan: Plan): string | undefined {
  if (plan.status === 'balanced') return undefined;
  const finding = plan.findings.find(({ status }) => status === plan.status);
  if (finding)
    return `${lowercaseFirst(READING_NAMES[finding.reading])} ${LEVEL_PHRASES[finding.level]}`;
  const diagnosis = plan.diagnoses.find(({ status }) => status === plan.status);
  if (diagnosis) return lowercaseFirst(SYMPTOM_NAMES[diagnosis.symptom]);
  if (plan.flags.includes('sanitizerVeryHigh')) return 'sanitizer is very high';
  return getWarnings(plan).map(({ title }) => lowercaseFirst(title))[0];
}

function getStayOutWarning(plan: Plan): string | undefined {
  const openers = {
    no: 'Stay out of the water.',
    wait: 'Don’t get in yet.',
    unknown: 'It may not be safe to get in.',
  };
  return plan.soak === 'yes' ? undefined : `${openers[plan.soak]} ${describeSoakReasons(plan)[0]}`;
}

function formatSpokenSteps(test: PlannedTest, now: Date): string[] {
  const { plan } = test;
  // A listener cannot see that sanitizer goes ahead of a slow step, so it is spoken in its turn.
  const next = getNextStep(test, now);
  const getSortKey = (step: DoseStep): number =>
    step === next?.step ? 0 : (findBypassedStep(plan, step)?.order ?? step.order - 0.5);
  const remaining = getRemainingSteps(plan).sort((a, b) => getSortKey(a) - getSortKey(b));
  const omittedCount = remaining.length - STEP_OPENERS.length;
  return compactTexts(
    next && next.inMin > 0 && `Add nothing before ${formatDateTime(addMinutes(now, next.inMin))}.`,
    ...remaining.slice(0, STEP_OPENERS.length).map((step, index) => {
      const opener =
        index > 0 && findBypassedStep(plan, step) ? BYPASS_OPENER : STEP_OPENERS[index];
      return `${opener}, ${formatSpokenStep(step, plan.basis)}.`;
    }),
    omittedCount > 0 &&
      `${capitalizeFirst(spellInteger(omittedCount))} more ${omittedCount === 1 ? 'step remains' : 'steps remain'} in Evenwater.`,
  );
}

function describeFinishedPlan(plan: Plan): string {
  const state = plan.steps.length > 0 ? 'Every step is done.' : 'There is nothing to add.';
  return plan.soak === 'yes' ? state : `${state} Retest before anyone gets in.`;
}

function buildTestReplies(
  body: WaterBody,
  test: PlannedTest,
  validity: Validity,
  now: Date,
): [string, string] {
  const { plan } = test;
  const tested = `${body.name} was tested on ${formatDate(test.takenAt)}.`;
  const issue = describeTopIssue(plan);
  const warning = getStayOutWarning(plan);
  const retest = isOpen(validity) ? undefined : `${VALIDITY_TEXTS[validity]} Test it again.`;
  // Siri may speak a reply days after it was built, so a current test gets a conditional caution.
  const ageCaution =
    validity === 'aged'
      ? 'That is more than a day ago, so test again first.'
      : 'If that is more than a day ago, test again first.';
  const balance = compactTexts(
    tested,
    `Its status was ${STATUS_NAMES[plan.status]}.`,
    issue && `Top issue: ${issue}.`,
    plan.soak === 'no' && 'Stay out of the water.',
    plan.soak === 'unknown' && warning,
    retest,
    validity === 'aged' && 'Test again before you get in.',
  );
  const isBeingFollowed = hasTicks(test) && isActionable(test, validity, now);
  const needs = compactTexts(
    warning,
    isOpen(validity) && !isBeingFollowed ? `${tested} ${ageCaution}` : tested,
    retest ?? (formatSpokenSteps(test, now).join('\n') || describeFinishedPlan(plan)),
  );
  return [balance.join('\n'), needs.join('\n')];
}

export const NO_BODY_REPLY = 'You have no water body yet. Open Evenwater to add one.';

/** Replies may be read out days later, so they give dates, never "today", and never say "safe". */
export function buildVoiceReplies(body: WaterBody, log: BodyLog, now: Date): VoiceReplies {
  const afterDrain = `${body.name} has not been tested since it was drained. Test the new water before anyone gets in.`;
  const fixed = {
    afterDrain,
    drain: `Logged a drain and refill for ${body.name}. Evenwater has the first doses for the new water.`,
  };
  const test = findLatestSaved(log);
  if (!test) {
    const untested = `${body.name} has no test yet. Open Evenwater and tap New test.`;
    return { ...fixed, balance: untested, needs: untested };
  }
  const validity = getValidity(test, body, log, now);
  if (validity === 'drainedSince') return { ...fixed, balance: afterDrain, needs: afterDrain };
  const [balance, needs] = buildTestReplies(body, test, validity, now);
  return { ...fixed, balance, needs };
}
