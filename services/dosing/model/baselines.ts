import type { BodySpec, BodyType, FillSource } from '../../../types/body';
import { BLANK_READINGS, type Readings } from '../../../types/readings';
import { idealRanges, middleOf, sanitizerReading } from '../ranges';
import { constantsAt, type Constants } from './constants';
import { waterAt, type Water } from './water';

const CONSTANTS: Record<BodyType, Constants> = {
  hotTub: constantsAt(38),
  swimSpa: constantsAt(30),
  pool: constantsAt(27),
  coldPlunge: constantsAt(10),
};

const FILL_LEVELS: Record<FillSource, Partial<Readings>> = {
  city: { pH: 7.6, alkalinity: 80, hardness: 150 },
  well: { pH: 7.6, alkalinity: 80, hardness: 300 },
  softened: { pH: 7.6, alkalinity: 80, hardness: 50 },
  // Pure water has no pH worth the name: the first bicarbonate sets it.
  ro: { pH: null, alkalinity: 0, hardness: 0 },
};

/** What a test of the body's fill water would show. */
export function fillReadings(body: BodySpec): Readings {
  const untreated = { [sanitizerReading(body)]: 0, cya: 0, salt: 0 };
  return { ...BLANK_READINGS, ...untreated, ...FILL_LEVELS[body.fillSource] };
}

/** A blank alkalinity is taken as low, so that a pH dose errs on the small side. */
export function modelWater(body: BodySpec, readings: Readings): Water {
  const ranges = idealRanges(body);
  const levels = {
    constants: CONSTANTS[body.type],
    alkalinity: readings.alkalinity ?? 60,
    hardness: readings.hardness ?? middleOf(ranges.hardness),
    cya: readings.cya ?? (body.type === 'pool' ? 30 : 0),
    salt: readings.salt ?? (body.sanitizer === 'salt' ? middleOf(ranges.salt) : 0),
  };
  return waterAt(levels, readings.pH ?? 7.5);
}
