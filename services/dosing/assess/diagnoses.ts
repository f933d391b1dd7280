import type { Diagnosis, Finding } from '../../../types/plan';
import type { Cause } from '../../../types/reasons';
import type { Assessment } from './assessment';
import { SYMPTOM_RULES } from './symptoms';

const MOST_CAUSES = 3;

/** True where the test points to a cause, false where it rules it out, absent where it cannot say. */
function evidenceIn(test: Assessment): Partial<Record<Cause, boolean>> {
  const { findings, readings, sanitizer } = test;
  const is = (finding: Finding | undefined, level: Finding['level']): boolean | undefined =>
    finding && finding.level === level;
  const usesChlorine = test.body.sanitizer !== 'bromine';
  const isGrowing = test.hasAlgae || test.hasBiofilm;
  const bothChlorinesRead = readings.freeCl !== null && readings.totalCl !== null;
  return {
    lowSanitizer: is(sanitizer, 'low'),
    highSanitizer: is(sanitizer, 'high'),
    chloramines: usesChlorine && (bothChlorinesRead ? test.hasChloramines : undefined),
    highStabilizer: usesChlorine && isGrowing && is(findings.cya, 'high'),
    phosphate: isGrowing && is(findings.phosphatePpb, 'high'),
    highPh: is(findings.pH, 'high'),
    lowPh: is(findings.pH, 'low'),
    highAlkalinity: is(findings.alkalinity, 'high'),
    highHardness: is(findings.hardness, 'high'),
    lowHardness: is(findings.hardness, 'low'),
    algae: test.hasAlgae,
    biofilm: test.hasBiofilm,
    copper: test.hasMetal,
    iron: test.hasMetal,
  };
}

export function diagnose(test: Assessment): Diagnosis[] {
  const evidence = evidenceIn(test);
  return test.symptoms.map((symptom) => {
    const { status, causes } = SYMPTOM_RULES[symptom];
    const ranked = causes
      .filter((code) => evidence[code] !== false)
      .map((code) => ({ code, supported: evidence[code] === true }))
      .sort((a, b) => Number(b.supported) - Number(a.supported));
    return { symptom, status, causes: ranked.slice(0, MOST_CAUSES) };
  });
}
