import type { AdviceFacts, TrendFacts } from '../../server/facts';
import type { Model } from '../../server/model';
import {
  compactTexts,
  formatCount,
  formatList,
  lowercaseFirst,
} from '../../services/wording/grammar';
import { READING_NAMES, STATUS_NAMES } from '../../services/wording/names';
import type { Reading } from '../../types/readings';

const listReadings = (entries: { reading: Reading }[]): string =>
  formatList(entries.map(({ reading }) => lowercaseFirst(READING_NAMES[reading])));

function describeAdvice({ current, previous, changes }: AdviceFacts): string[] {
  const improved = listReadings(changes.filter(({ outcome }) => outcome === 'improved'));
  const outOfRange = listReadings(
    current.findings.filter(({ level }) => level === 'low' || level === 'high'),
  );
  return compactTexts(
    previous
      ? `Your last test was ${STATUS_NAMES[previous.status]}, and this one is ${STATUS_NAMES[current.status]}.`
      : 'This is your first test, so it sets your baseline.',
    improved && `Your ${improved} improved.`,
    outOfRange
      ? `Watch ${outOfRange} at your next test.`
      : 'Every reading that you took is in range.',
    current.canGetIn === 'no' && 'Stay out of the water until a retest clears it.',
  );
}

function describeTrends({ testCount, drift }: TrendFacts): string[] {
  const rising = listReadings(drift.filter(({ changePerWeek }) => (changePerWeek ?? 0) > 0));
  const falling = listReadings(drift.filter(({ changePerWeek }) => (changePerWeek ?? 0) < 0));
  return compactTexts(
    `This covers ${formatCount(testCount, 'test')}.`,
    rising && `Your ${rising} tended to rise.`,
    falling && `Your ${falling} tended to fall.`,
    !rising && !falling && 'No reading shows a drift yet.',
  );
}

/** Fills sentence templates from the computed facts, in place of a language model. */
export const generateTemplateReply: Model = async (request) =>
  (request.task === 'advice' ? describeAdvice(request.facts) : describeTrends(request.facts)).join(
    ' ',
  );
