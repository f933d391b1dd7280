import type { BodySpec } from '../../types/body';
import type { DoseStep } from '../../types/dose-step';
import type { Product } from '../../types/products';
import type { RangedReading } from '../../types/readings';
import { getQuantity } from './amounts/units';
import { fillReadings, modelWater } from './model/baselines';
import { add, aerate, mix, phOf, waterAt, type Water } from './model/water';
import {
  BROMINE_PER_MPS_GRAM,
  CYA_PER_DICHLOR_PPM,
  HARDNESS_PER_CAL_HYPO_PPM,
  POWDER_DENSITY,
} from './products';

/** What to add, before it has a place on the clock. */
export type Addition = Omit<
  DoseStep,
  'order' | 'group' | 'waitMin' | 'startAfterMin' | 'jets' | 'effects' | 'doneAt'
>;
export type Dose = Addition & { treats: RangedReading[] };
export type UnscheduledStep = Addition & Pick<DoseStep, 'effects' | 'doneAt'>;

export const PLAIN_DOSE: Omit<Addition, 'chemical' | 'purpose'> = {
  amount: null,
  unit: null,
  secondMeasure: null,
  times: 1,
  aerateToPh: null,
  working: null,
  strengthPercent: null,
  fallsShort: false,
  estimate: false,
};

/** The water as the steps so far leave it. */
export interface Treatment {
  water: Water;
  /** Null while unknown. */
  sanitizer: number | null;
  phosphatePpb: number;
  /** The share of the water that was replaced. */
  freshShare: number;
  steps: UnscheduledStep[];
}

export function levelOf(treatment: Treatment, reading: RangedReading): number {
  if (reading === 'freeCl' || reading === 'bromine') return treatment.sanitizer ?? 0;
  if (reading === 'phosphatePpb') return treatment.phosphatePpb;
  return reading === 'pH' ? phOf(treatment.water) : treatment.water[reading];
}

/** A level with the digits that a result reports. */
export function reportedLevel(treatment: Treatment, reading: RangedReading): number {
  const digits = reading === 'pH' ? 2 : reading === 'freeCl' || reading === 'bromine' ? 1 : 0;
  return Number(levelOf(treatment, reading).toFixed(digits));
}

function pour(treatment: Treatment, product: Product, change: number): Partial<Treatment> {
  const { water } = treatment;
  const sanitizer = (treatment.sanitizer ?? 0) + change;
  const raised = (level: 'hardness' | 'cya' | 'salt', perChange = 1): Water => ({
    ...water,
    [level]: water[level] + change * perChange,
  });
  switch (product) {
    case 'sodiumBicarbonate':
      return { water: add(water, 'bicarbonate', change) };
    case 'sodaAsh':
      return { water: add(water, 'sodaAsh', change) };
    case 'sodiumBisulfate':
    case 'muriaticAcid':
      return { water: add(water, 'acid', change) };
    case 'calciumChloride':
      return { water: raised('hardness') };
    case 'salt':
      return { water: raised('salt') };
    case 'cyanuricAcid':
      return { water: raised('cya') };
    // A sanitizer acts on pH over hours, as it is used up, so the model leaves pH where it was.
    case 'dichlor':
      return { sanitizer, water: waterAt(raised('cya', CYA_PER_DICHLOR_PPM), phOf(water)) };
    case 'calHypo':
      return { sanitizer, water: raised('hardness', HARDNESS_PER_CAL_HYPO_PPM) };
    case 'liquidChlorine':
    case 'brominatingGranules':
      return { sanitizer };
    case 'phosphateRemover':
      return { phosphatePpb: Math.max(0, treatment.phosphatePpb - change) };
    default:
      return {};
  }
}

function replaceWater(body: BodySpec, treatment: Treatment, share: number): Treatment {
  const { water, sanitizer, phosphatePpb } = treatment;
  return {
    ...treatment,
    water: mix(water, modelWater(body, fillReadings(body)), share),
    sanitizer: share === 1 ? 0 : sanitizer && sanitizer * (1 - share),
    phosphatePpb: phosphatePpb * (1 - share),
    freshShare: share,
  };
}

/** Follows a step as the owner will: from the rounded amount, portion by portion. */
export function follow(body: BodySpec, before: Treatment, step: Addition): Treatment {
  const { chemical, amount, unit, working, aerateToPh } = step;
  if (chemical === 'freshWater') return replaceWater(body, before, working?.change ?? 0);

  let after = before;
  for (let portion = 0; portion < step.times; portion++) {
    if (aerateToPh !== null) after = { ...after, water: aerate(after.water, aerateToPh) };
    if (chemical === 'air' || !amount || !unit || !working) continue;
    const quantity = getQuantity({ amount, unit }, POWDER_DENSITY[chemical]);
    const per1000Litres = (quantity * 1000) / body.volumeLitres;
    after = { ...after, ...pour(after, chemical, per1000Litres / working.factor) };
    if (chemical === 'mps' && body.sanitizer === 'bromine') {
      after.sanitizer = (after.sanitizer ?? 0) + per1000Litres * BROMINE_PER_MPS_GRAM;
    }
  }
  return after;
}
