import { LITRES_PER, type VolumeUnit } from '../../types/body';
import type { Finding, IdealRange } from '../../types/plan';
import type { Reading } from '../../types/readings';

export const VOLUME_UNIT_WORDS: Record<VolumeUnit, { short: string; long: string }> = {
  usGallons: { short: 'US gal', long: 'US gallons' },
  ukGallons: { short: 'UK gal', long: 'UK gallons' },
  litres: { short: 'L', long: 'liters' },
};

export const groupDigits = (number: number | string): string =>
  String(number).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export const formatVolume = (
  litres: number,
  unit: VolumeUnit,
  style: 'short' | 'long' = 'short',
): string =>
  `${groupDigits(Math.round(litres / LITRES_PER[unit]))} ${VOLUME_UNIT_WORDS[unit][style]}`;

const ONE_DECIMAL_READINGS: Reading[] = ['freeCl', 'totalCl', 'bromine', 'pH'];

export const formatValue = (reading: Reading, value: number): string =>
  groupDigits(value.toFixed(ONE_DECIMAL_READINGS.includes(reading) ? 1 : 0));

export const appendUnit = (reading: Reading, text: string): string =>
  reading === 'pH' ? text : `${text} ${reading === 'phosphatePpb' ? 'ppb' : 'ppm'}`;

export const formatLevel = (reading: Reading, value: number): string =>
  appendUnit(reading, formatValue(reading, value));

export const formatFinding = ({ reading, value, offScale }: Finding): string =>
  `${offScale ? 'Over ' : ''}${formatValue(reading, value)}`;

export function formatRange(reading: Reading, { min, max, maxExcluded }: IdealRange): string {
  const maxText = formatLevel(reading, max);
  if (maxExcluded) return `under ${maxText}`;
  return min === max ? maxText : `${formatValue(reading, min)}–${maxText}`;
}
