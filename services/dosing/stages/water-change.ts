import { Decimal } from 'decimal.js';
import { LITRES_PER } from '../../../types/body';
import type { RangedReading } from '../../../types/readings';
import type { Assessment } from '../assess/assessment';
import { fillReadings } from '../model/baselines';
import { middleOf } from '../ranges';
import { PLAIN_DOSE, type Dose } from '../treatment';
import type { Holds, Stage } from './stage';

/** How many times the top of its range a reading must pass before water is changed for it. */
const THRESHOLDS = [
  ['hardness', 1.5],
  ['cya', 1.5],
  ['salt', 1.25],
] as const;

/** More can wrinkle a liner or float a shell. */
const LARGEST_POOL_SHARE = 1 / 3;

function freshWater({ body, units }: Assessment, wanted: number, treats: RangedReading[]): Dose {
  const isPool = body.type === 'pool';
  const share = isPool ? Math.min(wanted, LARGEST_POOL_SHARE) : wanted > 0.5 ? 1 : wanted;
  const volume = Decimal.div(body.volumeLitres, units === 'us' ? LITRES_PER.usGallons : 1);
  // Drops the float error of `share`, which would round a third of 15,000 down to 4,999.
  const exact = volume.times(share).toSignificantDigits(12);
  const amount = exact.toFixed(
    exact.lt(100) && units === 'us' ? 1 : 0,
    isPool ? Decimal.ROUND_DOWN : Decimal.ROUND_HALF_UP,
  );
  return {
    ...PLAIN_DOSE,
    chemical: 'freshWater',
    purpose: 'changeWater',
    treats,
    amount,
    unit: units === 'us' ? 'gal' : 'l',
    working: { change: share === 1 ? 1 : Decimal.div(amount, volume).toNumber(), factor: 1000 },
    fallsShort: share < wanted,
  };
}

/** No chemical lowers hardness, stabilizer or salt, and none reaches slime inside the pipes. */
export const changeWater: Stage = (test) => {
  const holds: Holds = {};
  const treats: RangedReading[] = [];
  let wanted = test.hasBiofilm ? 1 : 0;
  for (const [reading, threshold] of THRESHOLDS) {
    const finding = test.findings[reading];
    if (finding?.level !== 'high') continue;
    const { value, range } = finding;
    const fill = fillReadings(test.body)[reading] ?? 0;
    if (fill >= range.max) holds[reading] = 'fillWaterTooHard';
    else if (value <= range.max * threshold) holds[reading] = 'dilutesOverTime';
    else {
      const target = fill >= middleOf(range) ? range.max : middleOf(range);
      wanted = Math.max(wanted, (value - target) / (value - fill));
      treats.push(reading);
    }
  }
  return { holds, dose: wanted > 0 ? freshWater(test, wanted, treats) : undefined };
};
