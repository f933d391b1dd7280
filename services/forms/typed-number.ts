import type { Locale } from '../../types/services';

export type TypedNumber = { value: number } | { error: string };

const MAX_TEXT_LENGTH = 24;
const NOT_A_NUMBER = { error: 'Enter one number, using digits.' };

/** An integer part, optionally grouped with one kind of separator, then an optional fraction. */
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}([ ',.])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d*))?$/;

/** Parses `typed` with any common separators. Input that is ambiguous by 1000× is an error. */
export function parseTypedNumber(
  typed: string,
  locale: Pick<Locale, 'decimalSeparator'>,
): TypedNumber {
  const trimmed = typed.trim();
  if (trimmed === '') return { error: 'Enter a number.' };
  if (trimmed.length > MAX_TEXT_LENGTH) return { error: 'That number is too long.' };
  const text = trimmed
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'")
    .replace(/, /g, ',');

  const [, before, mark, after] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text) ?? [];
  if (mark === '.' && locale.decimalSeparator === '.') {
    return {
      error: `“${text}” could mean ${before}${after} or ${Number(text)}. Type the one you mean.`,
    };
  }
  if (mark) return { value: Number(`${before}${after}`) };

  const [, whole, groupMark, decimalMark, fraction = ''] = NUMBER_PATTERN.exec(text) ?? [];
  if (whole === undefined || whole + fraction === '') return NOT_A_NUMBER;
  if (groupMark && groupMark === decimalMark) return NOT_A_NUMBER;
  return { value: Number(`0${whole.replace(/\D/g, '')}.${fraction}`) };
}
