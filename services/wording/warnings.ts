import type { Plan } from '../../types/plan';
import type { Flag } from '../../types/reasons';
import { compactTexts } from './grammar';

export interface Warning {
  title: string;
  text: string;
}

function describeConflict({ notes }: Plan): string {
  const hasNote = (code: string): boolean => notes.some((note) => note.code === code);
  return compactTexts(
    hasNote('totalBelowFree') && 'Total chlorine can’t be lower than free chlorine.',
    hasNote('chlorineAndBromine') &&
      'Many strips print chlorine and bromine on one pad. Enter only the one that you use.',
    'Retest with a fresh strip before you add sanitizer or oxidizer.',
  ).join(' ');
}

export function getWarnings(plan: Plan): Warning[] {
  const warnings: Partial<Record<Flag, Warning>> = {
    conflict: { title: 'These readings conflict', text: describeConflict(plan) },
    chloramines: {
      title: 'Chloramines have built up',
      text: 'This is used-up chlorine. It smells, stings eyes and no longer cleans.',
    },
    phosphate: { title: 'Phosphate is high', text: 'It does not harm people, but it feeds algae.' },
  };
  return plan.flags.flatMap((flag) => warnings[flag] ?? []);
}
