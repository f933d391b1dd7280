import type { Measure, Unit } from '../../types/dose-step';
import { compactTexts } from './grammar';
import { groupDigits } from './numbers';

export const UNIT_WORDS: Record<Unit, { short: string; spoken: string }> = {
  tsp: { short: 'tsp', spoken: 'teaspoon' },
  tbsp: { short: 'tbsp', spoken: 'tablespoon' },
  cup: { short: 'cup', spoken: 'cup' },
  oz: { short: 'oz', spoken: 'ounce' },
  lb: { short: 'lb', spoken: 'pound' },
  floz: { short: 'fl oz', spoken: 'fluid ounce' },
  gal: { short: 'gal', spoken: 'gallon' },
  g: { short: 'g', spoken: 'gram' },
  kg: { short: 'kg', spoken: 'kilogram' },
  ml: { short: 'mL', spoken: 'milliliter' },
  l: { short: 'L', spoken: 'liter' },
};

const QUARTER_UNITS: Unit[] = ['tsp', 'tbsp', 'cup'];

const QUARTERS: Record<string, { sign: string; after: string; alone: string }> = {
  '25': { sign: '¼', after: 'a quarter', alone: 'a quarter of a' },
  '5': { sign: '½', after: 'a half', alone: 'half a' },
  '75': { sign: '¾', after: 'three quarters', alone: 'three quarters of a' },
};

function splitAmount({
  amount,
  unit,
}: Measure): [whole: number, digits: string, quarter?: (typeof QUARTERS)[string]] {
  const [whole, digits = ''] = amount.split('.');
  return [Number(whole), digits, QUARTER_UNITS.includes(unit) ? QUARTERS[digits] : undefined];
}

export function formatMeasure(measure: Measure): string {
  const [whole, , quarter] = splitAmount(measure);
  const number = quarter ? `${whole || ''}${quarter.sign}` : groupDigits(measure.amount);
  const plural = measure.unit === 'cup' && Number(measure.amount) > 1 ? 's' : '';
  return `${number} ${UNIT_WORDS[measure.unit].short}${plural}`;
}

const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export function spellInteger(number: number): string {
  if (number < 20) return ONES[number] ?? '';
  const size = number < 100 ? 10 : number < 1000 ? 100 : 1000;
  const head = Math.floor(number / size);
  const rest = number % size > 0 && spellInteger(number % size);
  if (size === 10) return compactTexts(TENS[head - 2], rest).join('-');
  return compactTexts(spellInteger(head), size === 100 ? 'hundred' : 'thousand', rest).join(' ');
}

/** "two and a quarter teaspoons", "four point one ounces". */
export function spellMeasure(measure: Measure): string {
  const [whole, digits, quarter] = splitAmount(measure);
  const { spoken } = UNIT_WORDS[measure.unit];
  if (quarter)
    return whole
      ? `${spellInteger(whole)} and ${quarter.after} ${spoken}s`
      : `${quarter.alone} ${spoken}`;
  const fraction = Number(digits) > 0 && `point ${spellInteger(Number(digits))}`;
  return compactTexts(
    spellInteger(whole),
    fraction,
    Number(measure.amount) === 1 ? spoken : `${spoken}s`,
  ).join(' ');
}
