import type { Constants } from './constants';

/** A closed carbonate system with cyanurate. Levels are ppm; alkalinity and hardness as CaCO₃. */
export interface Water {
  constants: Constants;
  alkalinity: number;
  /** Dissolved inorganic carbon on alkalinity's scale, so bicarbonate adds the same to both. */
  carbon: number;
  hardness: number;
  cya: number;
  salt: number;
}

const PPM_PER_EQUIVALENT = 50_044;
const PPM_PER_MOLE = { hardness: 100_087, cya: 129_074, salt: 58_443 };

/** The constant of CaHCO₃⁺, whose change with temperature is too small to matter here. */
const BICARBONATE_PAIR = 10 ** 1.1;

/** The Davies coefficient of a singly charged ion. Sodium or chloride makes up the charge balance. */
function activityCoefficient(water: Water): number {
  const calcium = water.hardness / PPM_PER_MOLE.hardness;
  const anions = Math.abs(water.alkalinity) / PPM_PER_EQUIVALENT;
  const strength =
    (4 * calcium + anions + Math.abs(2 * calcium - anions)) / 2 + water.salt / PPM_PER_MOLE.salt;
  const root = Math.sqrt(strength);
  return 10 ** (-water.constants.davies * (root / (1 + root) - 0.3 * strength));
}

/** At one pH, alkalinity = carbon × perCarbon + withoutCarbon. */
interface Speciation {
  perCarbon: number;
  withoutCarbon: number;
  /** The product of the calcium and carbonate activities. */
  ionProduct: number;
}

function speciate(water: Water, pH: number, single = activityCoefficient(water)): Speciation {
  const { constants } = water;
  const double = single ** 4;
  const hydrogen = 10 ** -pH;
  // Each species is counted relative to dissolved CO₂.
  const bicarbonate = constants.carbonic / (hydrogen * single);
  const carbonate = (bicarbonate * constants.bicarbonate * single) / (hydrogen * double);
  const pairing = constants.ionPair * carbonate * double;
  // Ion pairs tie up calcium. Estimating them from alkalinity keeps the result linear in carbon.
  const allCalcium = (water.hardness / PPM_PER_MOLE.hardness) * double;
  const dissolvedCo2 =
    Math.max(0, water.alkalinity) /
    PPM_PER_EQUIVALENT /
    (bicarbonate + 2 * (carbonate + pairing * allCalcium));
  const calcium =
    allCalcium / (1 + dissolvedCo2 * double * (pairing + BICARBONATE_PAIR * bicarbonate));
  const paired = pairing * calcium;
  const total = 1 + bicarbonate + carbonate + paired;
  const cyanurate = water.cya / PPM_PER_MOLE.cya / (1 + (hydrogen * single) / constants.cyanuric);
  return {
    perCarbon: (bicarbonate + 2 * (carbonate + paired)) / total,
    withoutCarbon:
      (cyanurate + (constants.water / hydrogen - hydrogen) / single) * PPM_PER_EQUIVALENT,
    ionProduct: (calcium * double * carbonate * water.carbon) / total / PPM_PER_EQUIVALENT,
  };
}

/** The point between `low` and `high` where `isPast` turns true. */
export function bisect(low: number, high: number, isPast: (value: number) => boolean): number {
  while (high - low > 0.0005) {
    const middle = (low + high) / 2;
    if (isPast(middle)) high = middle;
    else low = middle;
  }
  return (low + high) / 2;
}

export function phOf(water: Water): number {
  const single = activityCoefficient(water);
  return bisect(2, 12, (pH) => {
    const { perCarbon, withoutCarbon } = speciate(water, pH, single);
    return water.carbon * perCarbon + withoutCarbon > water.alkalinity;
  });
}

/** The water with these levels that reads this pH. No carbon means that the readings cannot all hold. */
export function waterAt(levels: Omit<Water, 'carbon'>, pH: number): Water {
  const water = { ...levels, carbon: 0 };
  const { perCarbon, withoutCarbon } = speciate(water, pH);
  return { ...water, carbon: Math.max(0, (water.alkalinity - withoutCarbon) / perCarbon) };
}

/** Aeration only drives carbon off, so water that is already at this pH stays as it is. */
export function aerate(water: Water, toPh: number): Water {
  const aerated = waterAt(water, toPh);
  return aerated.carbon < water.carbon ? aerated : water;
}

/** What each ppm of a dose does to alkalinity and to carbon. */
const REAGENTS = {
  bicarbonate: { alkalinity: 1, carbon: 1 },
  sodaAsh: { alkalinity: 1, carbon: 0.5 },
  acid: { alkalinity: -1, carbon: 0 },
};
export type Reagent = keyof typeof REAGENTS;

export function add(water: Water, reagent: Reagent, ppm: number): Water {
  return {
    ...water,
    alkalinity: water.alkalinity + REAGENTS[reagent].alkalinity * ppm,
    carbon: water.carbon + REAGENTS[reagent].carbon * ppm,
  };
}

/** The ppm of alkalinity that the reagent must move to reach a pH. Negative if it is already past. */
export function doseToReach(water: Water, reagent: 'acid' | 'sodaAsh', pH: number): number {
  const { perCarbon, withoutCarbon } = speciate(water, pH);
  const missing = water.carbon * perCarbon + withoutCarbon - water.alkalinity;
  return missing / (REAGENTS[reagent].alkalinity - REAGENTS[reagent].carbon * perCarbon);
}

export function mix(water: Water, fill: Water, fillShare: number): Water {
  const blend = (key: Exclude<keyof Water, 'constants'>): number =>
    water[key] * (1 - fillShare) + fill[key] * fillShare;
  return {
    constants: water.constants,
    alkalinity: blend('alkalinity'),
    carbon: blend('carbon'),
    hardness: blend('hardness'),
    cya: blend('cya'),
    salt: blend('salt'),
  };
}

/** Above zero calcite deposits, below zero it dissolves. */
export function saturationIndex(water: Water): number {
  return Math.log10(speciate(water, phOf(water)).ionProduct / water.constants.calcite);
}
