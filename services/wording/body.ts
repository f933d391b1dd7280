import { LITRES_PER, type BodyType, type VolumeUnit, type WaterBody } from '../../types/body';
import type { Range } from '../../types/readings';
import { lowercaseFirst } from './grammar';
import { BODY_TYPE_NAMES, SANITIZER_NAMES } from './names';
import { VOLUME_UNIT_WORDS, formatVolume, groupDigits } from './numbers';

export const summarizeBody = ({ type, volumeLitres, displayUnit, sanitizer }: WaterBody): string =>
  [BODY_TYPE_NAMES[type], formatVolume(volumeLitres, displayUnit), SANITIZER_NAMES[sanitizer]].join(
    ' · ',
  );

/** The volume in `unit` and in a second unit, so that a wrongly chosen unit stands out. */
export const describeVolume = (litres: number, unit: VolumeUnit): string =>
  `${formatVolume(litres, unit, 'long')}, or ${formatVolume(litres, unit === 'litres' ? 'usGallons' : 'litres', 'long')}`;

export function describeTypicalVolume(type: BodyType, litres: Range, unit: VolumeUnit): string {
  const [min, max] = [litres.min, litres.max].map((bound) =>
    groupDigits(Number((bound / LITRES_PER[unit]).toPrecision(2))),
  );
  return `Most ${lowercaseFirst(BODY_TYPE_NAMES[type])}s hold ${min} to ${max} ${VOLUME_UNIT_WORDS[unit].long}.`;
}
