import {
  BODY_LIMITS,
  LITRES_PER,
  VOLUME_UNITS,
  type BodyType,
  type VolumeUnit,
} from '../../types/body';
import type { Range } from '../../types/readings';
import type { Locale } from '../../types/services';
import { isWithin } from '../dosing/ranges';
import { VOLUME_UNIT_WORDS, groupDigits } from '../wording/numbers';
import { parseTypedNumber, type TypedNumber } from './typed-number';

const UNIT_SUFFIX: Record<VolumeUnit, RegExp> = {
  usGallons: /(\d)\s?(us\s?)?gal(lon)?s?\.?$/i,
  ukGallons: /(\d)\s?((uk|imp)\s?)?gal(lon)?s?\.?$/i,
  litres: /(\d)\s?(l|lit(er|re)s?)\.?$/i,
};

/** A typed volume in litres. A unit may follow the number if it is the chosen one. */
export function parseLitres(typed: string, unit: VolumeUnit, locale: Locale): TypedNumber {
  const text = typed.trim().replace(UNIT_SUFFIX[unit], '$1');
  if (VOLUME_UNITS.some((other) => UNIT_SUFFIX[other].test(text))) {
    return {
      error: `The unit you typed is not the one selected, ${VOLUME_UNIT_WORDS[unit].long}.`,
    };
  }
  const number = parseTypedNumber(text, locale);
  // Two decimals, so that the editor can show the same number again and change nothing.
  return 'error' in number ? number : { value: Number(number.value.toFixed(2)) * LITRES_PER[unit] };
}

export function parseBodyVolume(typed: string, unit: VolumeUnit, locale: Locale): TypedNumber {
  const litres = parseLitres(typed, unit, locale);
  const limits = BODY_LIMITS.volumeLitres;
  if ('error' in litres || isWithin(litres.value, limits)) return litres;
  const minText = groupDigits(Math.ceil(limits.min / LITRES_PER[unit]));
  const maxText = groupDigits(Math.floor(limits.max / LITRES_PER[unit]));
  return { error: `Enter a volume from ${minText} to ${maxText} ${VOLUME_UNIT_WORDS[unit].long}.` };
}

/** Each spans less than a factor of ten, so a stray or missing zero always falls outside it. */
export const TYPICAL_LITRES: Record<BodyType, Range> = {
  hotTub: { min: 500, max: 3500 },
  swimSpa: { min: 3000, max: 12_000 },
  pool: { min: 15_000, max: 149_000 },
  coldPlunge: { min: 150, max: 1400 },
};
