import type { Diagnosis, Plan } from '../../types/plan';
import type { HoldReason } from '../../types/reasons';
import { CAUSE_WORDS, SYMPTOM_NAMES } from './diagnoses';
import { formatList, lowercaseFirst } from './grammar';
import { describeHold } from './held';
import { READING_NAMES } from './names';
import { describeNote } from './notes';

export interface Guidance {
  title: string;
  lines: string[];
}

const getDiagnosisGuidance = ({ symptom, causes }: Diagnosis): Guidance => ({
  title: SYMPTOM_NAMES[symptom],
  lines: causes.map(({ code, supported }) => {
    const [cause, remedy, ifUntested = remedy] = CAUSE_WORDS[code];
    return supported ? `Likely ${cause}. ${remedy}` : `Possibly ${cause}. ${ifUntested}`;
  }),
});

/** For the reasons where "is low" or "is high" would mislead. */
const HELD_STATES: Partial<Record<HoldReason, string>> = {
  maybeBleached: 'may be too high to read',
  neededForStabilizer: 'needs to be higher than usual',
};

/** Readings that wait for the same reason share one entry. */
function getHeldGuidance({ held, findings }: Plan): Guidance[] {
  const subjects = new Map<string, string[]>();
  for (const finding of findings) {
    const reason = held.find(({ reading }) => reading === finding.reading)?.reason;
    if (!reason) continue;
    const text = describeHold(reason, finding);
    const earlier = subjects.get(text) ?? [];
    const subject = `${READING_NAMES[finding.reading]} ${HELD_STATES[reason] ?? `is ${finding.level}`}`;
    subjects.set(text, [...earlier, earlier.length > 0 ? lowercaseFirst(subject) : subject]);
  }
  return [...subjects].map(([text, names]) => ({ title: formatList(names), lines: [text] }));
}

function getDilutionGuidance({ steps, findings, expected }: Plan): Guidance[] {
  const dilutedNames = findings
    .filter(
      ({ reading, level, range }) => level !== 'low' && (expected[reading] ?? Infinity) < range.min,
    )
    .map(({ reading }) => lowercaseFirst(READING_NAMES[reading]));
  if (steps[0]?.purpose !== 'changeWater' || dilutedNames.length === 0) return [];
  return [
    {
      title: `Fresh water also lowers ${formatList(dilutedNames)}`,
      lines: ['Retest after the refill, and the next plan will put it back.'],
    },
  ];
}

/** Everything that a plan has to say besides its steps and warnings. */
export const getGuidance = (plan: Plan): Guidance[] => [
  ...getHeldGuidance(plan),
  ...getDilutionGuidance(plan),
  ...plan.diagnoses.map(getDiagnosisGuidance),
  ...plan.notes.flatMap((note) => {
    const words = describeNote(note);
    return words ? [{ title: words[0], lines: [words[1]] }] : [];
  }),
];
