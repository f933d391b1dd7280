import type { BodyType, FillSource, Sanitizer } from '../../types/body';
import type { Basis, Finding, Status } from '../../types/plan';
import type { Reading } from '../../types/readings';

export const BODY_TYPE_NAMES: Record<BodyType, string> = {
  hotTub: 'Hot tub',
  pool: 'Pool',
  swimSpa: 'Swim spa',
  coldPlunge: 'Cold plunge',
};

export const SANITIZER_NAMES: Record<Sanitizer, string> = {
  chlorine: 'Chlorine',
  bromine: 'Bromine',
  salt: 'Salt system',
  mineral: 'Mineral cartridge',
  ozone: 'Ozone',
  uv: 'UV',
};

export const FILL_SOURCE_NAMES: Record<FillSource, string> = {
  city: 'City water',
  well: 'Well water',
  softened: 'Softened water',
  ro: 'Reverse osmosis',
};

export const STATUS_NAMES: Record<Status, string> = {
  balanced: 'Balanced',
  fair: 'Fair',
  adjust: 'Adjust',
  urgent: 'Urgent',
};

export const READING_NAMES: Record<Reading, string> = {
  freeCl: 'Free chlorine',
  totalCl: 'Total chlorine',
  bromine: 'Bromine',
  pH: 'pH',
  alkalinity: 'Alkalinity',
  hardness: 'Hardness',
  cya: 'Stabilizer (CYA)',
  salt: 'Salt',
  phosphatePpb: 'Phosphate',
};

export const LEVEL_NAMES: Record<Finding['level'], string> = {
  low: 'Low',
  nearLow: 'Low end',
  ideal: 'Ideal',
  nearHigh: 'High end',
  high: 'High',
};

export const getSanitizerWord = ({ sanitizer }: Pick<Basis, 'sanitizer'>): string =>
  sanitizer === 'bromine' ? 'bromine' : 'chlorine';
