import type { Basis, Plan, SoakReason } from '../../types/plan';
import type { SoakReasonCode } from '../../types/reasons';
import { hasTicks } from '../body-log';
import { sanitizerReading } from '../dosing/ranges';
import { isGentle } from '../dosing/schedule';
import { getRemainingSteps } from '../plan-progress';
import type { Validity } from '../test-validity';
import { capitalizeFirst, formatCount } from './grammar';
import { READING_NAMES, getSanitizerWord } from './names';

const PH_REASONS: SoakReasonCode[] = ['phVeryLow', 'phLow', 'phHigh', 'phVeryHigh'];

function describeSoakReason({ code, value = 0 }: SoakReason, basis: Basis): string {
  const word = getSanitizerWord(basis);
  const level = value.toFixed(1);
  const texts: Record<SoakReasonCode, string> = {
    chlorineVeryHigh: `Chlorine is over 10 ppm, which can burn skin and eyes. Wait until it falls to ${level}.`,
    bromineVeryHigh: `Bromine is over 10 ppm, which can burn skin and eyes. Wait until it falls to ${level}.`,
    noSanitizer: `There is no ${word} to kill germs. It must reach ${level} ppm.`,
    phVeryLow: `pH is low enough to sting. It must reach ${level}.`,
    phVeryHigh: `pH is high enough to irritate skin and eyes. It must come down to ${level}.`,
    slime: 'Slime shelters germs. It must be gone first.',
    green: 'The water is green. It must clear first.',
    murky: 'Cloudy water can hide germs and swimmers. It must clear first.',
    sanitizerLow: `${capitalizeFirst(word)} is low. It must reach ${level} ppm.`,
    chlorineHigh: `Chlorine is high. Wait until it falls to ${level} ppm.`,
    bromineHigh: `Bromine is high. Wait until it falls to ${level} ppm.`,
    phLow: `pH is low. It must reach ${level}.`,
    phHigh: `pH is high. It must come down to ${level}.`,
    metal: 'Metal in the water can stain hair and swimwear.',
    shockPlanned: `After the shock, stay out until ${word} falls to ${level} ppm.`,
    stillMixing: `Your last dose still had ${value} min to mix, so these readings may be off. It is best to test again after that, before you add more.`,
    stepsPlanned: 'The water needs treating, and nobody should be in it meanwhile.',
    conflict: 'The readings disagree with each other.',
    sanitizerUntested: `${READING_NAMES[sanitizerReading(basis)]} was not tested.`,
    phUntested: 'pH was not tested.',
  };
  return texts[code];
}

/** Readings that the plan does not trust are not stated as facts. */
export function describeSoakReasons({ soakReasons, held, basis }: Plan): string[] {
  const heldReasons = held.map(({ reason }) => reason);
  return soakReasons.flatMap((reason, index) => {
    if (reason.code === 'stepsPlanned' && index > 0) return [];
    if (reason.code === 'noSanitizer' && heldReasons.includes('maybeBleached')) {
      return `After your shock, ${getSanitizerWord(basis)} may be too high for the strip to read.`;
    }
    if (PH_REASONS.includes(reason.code) && heldReasons.includes('phPadFalse')) {
      return 'The pH reading can’t be trusted until the sanitizer falls.';
    }
    return describeSoakReason(reason, basis);
  });
}

/** The answer to "can I get in?" at this moment. Only a current test can say yes. */
export function getSoakHeadline(plan: Plan, validity: Validity): string {
  const stayOut = plan.flags.includes('doNotSoak') ? 'Do not soak' : 'Stay out of the water';
  if (validity === 'superseded') {
    const pastHeadlines = {
      no: 'Not safe to get in',
      wait: 'Not ready to get in',
      unknown: 'Not enough to tell',
      yes: 'OK to get in',
    };
    return `${pastHeadlines[plan.soak]} at the time`;
  }
  if (validity === 'drainedSince') return 'Test the new water before you get in';
  if (plan.soak === 'no') return stayOut;
  if (validity === 'dosedSince') return 'Stay out until you test again';
  if (validity !== 'current') return 'Test again before you get in';
  if (plan.soak === 'yes') return 'OK to get in';
  if (plan.soak === 'unknown') return 'Can’t tell yet if it is safe to get in';

  const remainingCount = getRemainingSteps(plan).filter((step) => !isGentle(step)).length;
  const hasBegun = hasTicks({ plan });
  if (remainingCount > 0)
    return `Finish ${formatCount(remainingCount, hasBegun ? 'more step' : 'step')} before you get in`;
  return hasBegun ? 'Retest before you get in' : 'Wait, then retest before you get in';
}

export const VALIDITY_TEXTS: Record<Validity, string | null> = {
  current: null,
  aged: 'This test is more than a day old.',
  dosedSince: 'This plan is out of date: other products went in after this test.',
  bodyChanged: 'This plan is out of date: the water body’s details changed after this test.',
  drainedSince: 'This plan is out of date: the water was changed after this test.',
  superseded: 'This is an earlier test, kept as it was. Don’t dose from it.',
};
