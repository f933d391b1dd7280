import type { FileProblem } from '../../types/records';
import { compactTexts, formatCount, formatList } from './grammar';

export const SAVE_FAILED_TEXT =
  'That could not be saved. Your storage may be full. Free up some space, then try again.';

const RECORD_NAMES: Record<FileProblem['record'], string> = {
  body: 'water body record',
  test: 'test',
  drain: 'drain record',
  settings: 'settings file',
};

function listRecords(problems: FileProblem[]): string {
  const counts = Object.entries(RECORD_NAMES).map(([record, name]) => {
    const count = problems.filter((problem) => problem.record === record).length;
    return count > 0 && formatCount(count, name);
  });
  return formatList(compactTexts(...counts));
}

export function describeFileProblems(problems: FileProblem[]): string {
  const damaged = listRecords(problems.filter(({ cause }) => cause === 'damaged'));
  const newer = listRecords(problems.filter(({ cause }) => cause === 'newer'));
  return compactTexts(
    damaged && `${damaged} could not be read.`,
    newer && `${newer} came from a newer Evenwater, so update the app.`,
    'Nothing was deleted, and everything else is here.',
  ).join(' ');
}
