import type { Purpose } from '../../../types/dose-step';
import type { Product } from '../../../types/products';
import type { RangedReading } from '../../../types/readings';
import { sizeDose, type Need } from '../amounts/size-dose';
import { isLingering, type Assessment } from '../assess/assessment';
import { bisect, doseToReach } from '../model/water';
import { isWithin, middleOf } from '../ranges';
import { levelOf, type Treatment } from '../treatment';
import { PH_FLOOR, type Stage } from './stage';

/** Takes a reading straight to mid-range: up, or for phosphate down. */
function toMidRange(
  test: Assessment,
  treatment: Treatment,
  job: { reading: RangedReading; product: Product; purpose: Purpose },
): Need {
  const { reading, product, purpose } = job;
  const range = test.ranges[reading];
  const level = levelOf(treatment, reading);
  const direction = reading === 'phosphatePpb' ? -1 : 1;
  return {
    product,
    purpose,
    treats: [reading],
    change: (middleOf(range) - level) * direction,
    lands: [(change) => isWithin(level + change * direction, range)],
  };
}

export const raiseHardness: Stage = (test, treatment) => {
  if (test.findings.hardness?.level !== 'low') return {};
  const job = {
    reading: 'hardness',
    product: 'calciumChloride',
    purpose: 'raiseHardness',
  } as const;
  return { dose: sizeDose(test, toMidRange(test, treatment, job)) };
};

export const raiseSalt: Stage = (test, treatment) => {
  if (test.findings.salt?.level !== 'low') return {};
  if (isLingering(test, 'salt')) return { holds: { salt: 'stillDissolving' } };
  const job = { reading: 'salt', product: 'salt', purpose: 'raiseSalt' } as const;
  return { dose: sizeDose(test, toMidRange(test, treatment, job)) };
};

export const raiseStabilizer: Stage = (test, treatment) => {
  if (test.findings.cya?.level !== 'low') return {};
  if (test.body.type !== 'pool') return { holds: { cya: 'poolsOnly' } };
  if (isLingering(test, 'cyanuricAcid')) return { holds: { cya: 'stillDissolving' } };
  if (test.phDoubt && test.phDoubt !== 'phUntested') return { holds: { cya: test.phDoubt } };

  const { water } = treatment;
  const job = { reading: 'cya', product: 'cyanuricAcid', purpose: 'raiseStabilizer' } as const;
  const need = toMidRange(test, treatment, job);
  const isTooAcid = (change: number): boolean =>
    doseToReach({ ...water, cya: water.cya + change }, 'acid', PH_FLOOR) < 0;
  const maxChange = Math.floor(bisect(0, 2 * need.change, isTooAcid));
  const restsOnGuess = !test.firstFill && (!test.findings.alkalinity || !test.findings.pH);
  const estimate = restsOnGuess && maxChange < need.change;
  const dose = sizeDose(test, { ...need, maxChange, estimate });
  return { dose, holds: { cya: 'phFloor' }, notes: dose ? [{ code: 'stabilizerLowersPh' }] : [] };
};

export const removePhosphate: Stage = (test, treatment) => {
  if (test.findings.phosphatePpb?.level !== 'high') return {};
  if (isLingering(test, 'phosphateRemover')) return { holds: { phosphatePpb: 'stillDissolving' } };
  const job = {
    reading: 'phosphatePpb',
    product: 'phosphateRemover',
    purpose: 'removePhosphate',
  } as const;
  return { dose: sizeDose(test, toMidRange(test, treatment, job)) };
};
