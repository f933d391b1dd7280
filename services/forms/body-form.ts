import { BODY_LIMITS, LITRES_PER, OWN_RANGE_LIMITS, type BodyDetails } from '../../types/body';
import type { UnitSystem } from '../../types/dose-step';
import { RANGED_READINGS, type Range, type RangedReading } from '../../types/readings';
import type { Locale } from '../../types/services';
import { countedReadings, idealRanges, isWithin } from '../dosing/ranges';
import { formatRange } from '../wording/numbers';
import type { FormResult } from './form-result';
import { parseTypedNumber } from './typed-number';
import { parseBodyVolume } from './typed-volume';

type OwnRanges = BodyDetails['ranges'];
type TypedRange = Record<keyof Range, string>;

/** Spa salt systems differ widely, and only draining undoes too much salt. From makers' manuals. */
const SALT_PRESETS = {
  standard: { salt: { min: 2500, max: 3500 } },
  medium: { salt: { min: 2000, max: 2500 }, hardness: { min: 50, max: 150 } },
  low: { salt: { min: 1500, max: 2000 }, hardness: { min: 25, max: 75 } },
  own: {},
} satisfies Record<string, OwnRanges>;
export type SaltSystem = keyof typeof SALT_PRESETS;
export const SALT_SYSTEMS = Object.keys(SALT_PRESETS) as SaltSystem[];
export const getSaltPreset = (system: SaltSystem): OwnRanges => SALT_PRESETS[system];

export type BodyForm = Omit<BodyDetails, 'volumeLitres' | 'ranges'> &
  Record<RangedReading, TypedRange> & { volume: string; saltSystem: SaltSystem | null };

export const needsSaltSystem = ({
  type,
  sanitizer,
}: Pick<BodyForm, 'type' | 'sanitizer'>): boolean => sanitizer === 'salt' && type !== 'pool';

const isSameRange = (a: Range | undefined, b: Range | undefined): boolean =>
  a?.min === b?.min && a?.max === b?.max;

function toTypedRanges(ranges: OwnRanges, preset: OwnRanges): Record<RangedReading, TypedRange> {
  const entries = RANGED_READINGS.map((reading) => {
    const own = isSameRange(ranges[reading], preset[reading]) ? undefined : ranges[reading];
    return [reading, { min: String(own?.min ?? ''), max: String(own?.max ?? '') }];
  });
  return Object.fromEntries(entries) as Record<RangedReading, TypedRange>;
}

export const createBlankBodyForm = (units: UnitSystem): BodyForm => ({
  name: '',
  type: 'hotTub',
  volume: '',
  displayUnit: units === 'us' ? 'usGallons' : 'litres',
  sanitizer: 'chlorine',
  saltSystem: null,
  fillSource: 'city',
  bathers: 2,
  usesPerWeek: 3,
  ozoneOrUv: false,
  ...toTypedRanges({}, {}),
});

export function toBodyForm(body: BodyDetails): BodyForm {
  const { volumeLitres, ranges, ...rest } = body;
  const matching = SALT_SYSTEMS.find((system) => {
    const { salt, hardness } = getSaltPreset(system);
    return isSameRange(salt, ranges.salt) && (!hardness || ranges.hardness);
  });
  const saltSystem = needsSaltSystem(body) ? (matching ?? 'own') : null;
  return {
    ...rest,
    ...toTypedRanges(ranges, getSaltPreset(saltSystem ?? 'own')),
    volume: String(Number((volumeLitres / LITRES_PER[body.displayUnit]).toFixed(2))),
    saltSystem,
  };
}

type RangeBasis = Pick<BodyForm, 'type' | 'sanitizer' | 'ozoneOrUv' | 'saltSystem'>;

const getSelectedPreset = (form: RangeBasis): OwnRanges =>
  getSaltPreset((needsSaltSystem(form) && form.saltSystem) || 'own');

/** The ranges that apply to fields left blank. */
export const getDefaultRanges = (form: RangeBasis): ReturnType<typeof idealRanges> =>
  idealRanges({ ...form, ranges: getSelectedPreset(form) });

function parseRange(form: BodyForm, reading: RangedReading, locale: Locale): Range | string | null {
  const typed = form[reading];
  const typedBounds = (['min', 'max'] as const).filter((end) => typed[end].trim() !== '');
  if (
    reading === 'salt' &&
    needsSaltSystem(form) &&
    form.saltSystem === 'own' &&
    typedBounds.length < 2
  ) {
    return 'Enter the lowest and highest salt level from your manual.';
  }
  if (typedBounds.length === 0) return null;

  const { min, max } = getDefaultRanges(form)[reading];
  const range = { min, max };
  for (const end of typedBounds) {
    const number = parseTypedNumber(typed[end], locale);
    if ('error' in number) return number.error;
    const limits = OWN_RANGE_LIMITS[reading];
    if (!isWithin(number.value, limits)) return `Keep this within ${formatRange(reading, limits)}.`;
    range[end] = number.value;
  }
  return range.min < range.max ? range : 'The lowest must be below the highest.';
}

export function parseBodyForm(form: BodyForm, locale: Locale): FormResult<BodyForm, BodyDetails> {
  const errors: Partial<Record<keyof BodyForm, string>> = {};

  const name = form.name.replace(/\s+/g, ' ').trim().normalize();
  const maxLength = BODY_LIMITS.nameLength.max;
  if (name === '') errors.name = 'Enter a name.';
  if ([...name].length > maxLength) errors.name = `Keep the name to ${maxLength} characters.`;

  const volume = parseBodyVolume(form.volume, form.displayUnit, locale);
  if ('error' in volume) errors.volume = volume.error;

  if (needsSaltSystem(form) && !form.saltSystem)
    errors.saltSystem = 'Choose the salt level that your manual asks for.';

  const ranges = { ...getSelectedPreset(form) };
  for (const reading of countedReadings(form)) {
    const range = parseRange(form, reading, locale);
    if (typeof range === 'string') errors[reading] = range;
    else if (range) ranges[reading] = range;
  }

  if ('error' in volume || Object.keys(errors).length > 0) return { errors };
  const { type, displayUnit, sanitizer, fillSource, bathers, usesPerWeek, ozoneOrUv } = form;
  const choices = { type, displayUnit, sanitizer, fillSource, bathers, usesPerWeek, ozoneOrUv };
  return { value: { ...choices, name, volumeLitres: volume.value, ranges } };
}
