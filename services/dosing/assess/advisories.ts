import type { Sanitizer } from '../../../types/body';
import type { Note } from '../../../types/plan';
import { FLAGS, type Flag, type NoteCode } from '../../../types/reasons';
import { isLingering, type Assessment } from './assessment';

const EQUIPMENT_NOTES: Partial<Record<Sanitizer, NoteCode>> = {
  salt: 'checkSaltCell',
  mineral: 'checkCartridge',
  ozone: 'checkOzone',
  uv: 'checkLamp',
  bromine: 'checkFeeder',
};

export function flagsOf(test: Assessment, needsRetest: boolean): Flag[] {
  const raised: Record<Flag, boolean> = {
    conflict: test.conflicts.length > 0,
    doNotSoak: test.sanitizerVeryHigh && test.body.type !== 'pool',
    chloramines: test.hasChloramines,
    phosphate: test.findings.phosphatePpb?.level === 'high',
    sanitizerVeryHigh: test.sanitizerVeryHigh,
    algae: test.hasAlgae,
    biofilm: test.hasBiofilm,
    metal: test.hasMetal,
    retest: needsRetest,
    approximate: test.firstFill,
  };
  return FLAGS.filter((flag) => raised[flag]);
}

/** The guidance that follows from the test itself, whatever the steps are. */
export function notesOf(test: Assessment): Note[] {
  const { body, sanitizer, firstFill } = test;
  const isGreen = test.symptoms.includes('green');
  const fill = firstFill ? body.fillSource : null;
  const rules: [code: NoteCode | undefined, applies: boolean][] = [
    ['diluteToRead', test.readings.sanitizerOffScale],
    ['otherSanitizerScale', !sanitizer && (test.readings.freeCl ?? test.readings.bromine) !== null],
    ['phUnsteady', test.phDoubt === 'phUnsteady'],
    ['oxidizerReadsAsChloramine', test.hasChloramines && isLingering(test, 'mps')],
    ['brushAndRetest', test.hasAlgae],
    ['couldBeMetal', isGreen && !test.hasMetal],
    ['couldBeAlgae', isGreen && test.hasMetal],
    ['noShockOnMetal', test.hasMetal && !test.hasAlgae && !test.hasBiofilm],
    [EQUIPMENT_NOTES[body.sanitizer], sanitizer?.level === 'low'],
    ['wellMetals', fill === 'well'],
    ['softenedFill', fill === 'softened'],
    ['pureFill', fill === 'ro'],
  ];
  const notes: Note[] = test.conflicts.map((code) => ({ code }));
  for (const [code, applies] of rules) if (code && applies) notes.push({ code });
  if (sanitizer && sanitizer.range.min > test.ranges[sanitizer.reading].min) {
    notes.push({ code: 'weakChlorine', value: sanitizer.range.min });
  }
  return notes;
}
