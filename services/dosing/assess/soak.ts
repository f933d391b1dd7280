import type { DoseStep } from '../../../types/dose-step';
import { SOAK_ANSWERS, type Plan, type Soak } from '../../../types/plan';
import { MAX_SAFE_SANITIZER_PPM } from '../../../types/readings';
import type { SoakReasonCode } from '../../../types/reasons';
import { COMFORT_LIMIT_PPM } from '../ranges';
import { isGentle } from '../schedule';
import { getRemainingMixingMin, type Assessment } from './assessment';

type Rule = [answer: Soak, code: SoakReasonCode, applies: boolean, waitFor?: number];

function rulesFor(test: Assessment, steps: DoseStep[]): Rule[] {
  const { sanitizer, ranges, symptoms, findings } = test;
  const levelOf = (reading: 'freeCl' | 'bromine'): number =>
    findings[reading]?.offScale ? Infinity : (test.readings[reading] ?? 0);
  const isVeryHigh = (level: number): boolean => level > MAX_SAFE_SANITIZER_PPM;
  const [chlorine, bromine] = [levelOf('freeCl'), levelOf('bromine')];
  const chlorineLimit = Math.max(COMFORT_LIMIT_PPM.freeCl, ranges.freeCl.max);
  const bromineLimit = COMFORT_LIMIT_PPM.bromine;
  const phIs = (level: 'low' | 'high', status: 'adjust' | 'urgent'): boolean =>
    findings.pH?.level === level && findings.pH.status === status;
  const hasShock = steps.some((step) => step.purpose === 'shock');
  const shockLimit = test.body.sanitizer === 'bromine' ? bromineLimit : chlorineLimit;
  const mixingMin = getRemainingMixingMin(test.recentDoses);
  const least = sanitizer?.range.min;
  return [
    ['no', 'chlorineVeryHigh', isVeryHigh(chlorine), chlorineLimit],
    ['no', 'bromineVeryHigh', isVeryHigh(bromine), bromineLimit],
    ['no', 'noSanitizer', sanitizer?.value === 0, least],
    ['no', 'phVeryLow', phIs('low', 'urgent'), ranges.pH.min],
    ['no', 'phVeryHigh', phIs('high', 'urgent'), ranges.pH.max],
    ['no', 'slime', symptoms.includes('slime')],
    ['no', 'green', symptoms.includes('green')],
    ['no', 'murky', symptoms.includes('cloudy') || symptoms.includes('milky')],
    ['wait', 'sanitizerLow', sanitizer?.level === 'low' && sanitizer.value > 0, least],
    ['wait', 'chlorineHigh', chlorine > chlorineLimit && !isVeryHigh(chlorine), chlorineLimit],
    ['wait', 'bromineHigh', bromine > bromineLimit && !isVeryHigh(bromine), bromineLimit],
    ['wait', 'phLow', phIs('low', 'adjust'), ranges.pH.min],
    ['wait', 'phHigh', phIs('high', 'adjust'), ranges.pH.max],
    ['wait', 'metal', test.hasMetal],
    ['wait', 'stillMixing', mixingMin > 0, mixingMin],
    ['wait', 'shockPlanned', hasShock, shockLimit],
    ['wait', 'stepsPlanned', !steps.every(isGentle)],
    ['unknown', 'conflict', test.conflicts.length > 0],
    ['unknown', 'sanitizerUntested', !sanitizer],
    ['unknown', 'phUntested', !findings.pH],
  ];
}

/** "Can I get in?": the strictest answer that applies, with every reason. */
export function judgeSoak(test: Assessment, steps: DoseStep[]): Pick<Plan, 'soak' | 'soakReasons'> {
  const applying = rulesFor(test, steps).filter(([, , applies]) => applies);
  return {
    soak: SOAK_ANSWERS.find((soak) => applying.some(([answer]) => answer === soak)) ?? 'yes',
    soakReasons: applying.map(([, code, , value]) =>
      value === undefined ? { code } : { code, value },
    ),
  };
}
