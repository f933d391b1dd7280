import { Decimal } from 'decimal.js';
import type { BodySpec } from '../../types/body';
import {
  ACIDS,
  CHLORINES,
  type Acid,
  type Chemical,
  type Chlorine,
  type Product,
  type ProductChoice,
  type ProductPreferences,
  type RateProduct,
  type StrengthProduct,
} from '../../types/products';
import { hasJets } from './ranges';

type Shelf = Pick<BodySpec, 'type' | 'products'>;

interface MassBalance {
  percent: number;
  /** g or mL for 1 ppm in 1,000 L, at that strength. */
  factor: number;
  /** g or mL in 1,000 L at one time, at that strength. From labels and practice. */
  largestPortion?: number;
}

const MASS_BALANCE: Record<StrengthProduct, MassBalance> = {
  sodiumBicarbonate: { percent: 100, factor: 1.679, largestPortion: 84 },
  sodaAsh: { percent: 100, factor: 1.059, largestPortion: 15 },
  sodiumBisulfate: { percent: 93.2, factor: 2.574, largestPortion: 25 },
  muriaticAcid: { percent: 31.45, factor: 1.997, largestPortion: 25 },
  calciumChloride: { percent: 77, factor: 1.44, largestPortion: 120 },
  salt: { percent: 100, factor: 1 },
  cyanuricAcid: { percent: 100, factor: 1 },
  dichlor: { percent: 56, factor: 1.786 },
  liquidChlorine: { percent: 10, factor: 10 },
  calHypo: { percent: 65, factor: 1.538 },
  brominatingGranules: { percent: 52, factor: 0.855 },
};

/** g or mL in 1,000 L (phosphate remover: for each ppb). From labels. */
const LABEL_RATES: Record<RateProduct, { usual: number; pool?: number }> = {
  mps: { usual: 30, pool: 12 },
  sodiumBromide: { usual: 30 },
  phosphateRemover: { usual: 0.0028 },
  clarifier: { usual: 26, pool: 1.6 },
  enzyme: { usual: 16, pool: 12 },
  sequestrant: { usual: 30, pool: 25 },
};

/** Bulk density in g/mL. A product that is not here is a liquid, dosed in mL. */
export const POWDER_DENSITY: Partial<Record<Chemical, number>> = {
  sodiumBicarbonate: 1.2,
  sodaAsh: 1.1,
  sodiumBisulfate: 1.44,
  calciumChloride: 0.85,
  salt: 1.2,
  cyanuricAcid: 0.92,
  dichlor: 1,
  calHypo: 1,
  brominatingGranules: 1,
  mps: 1.3,
  sodiumBromide: 1.6,
};

export const CYA_PER_DICHLOR_PPM = 0.9;
export const HARDNESS_PER_CAL_HYPO_PPM = 0.7;
export const BROMINE_PER_MPS_GRAM = 0.45;

const POOL_ONLY: Product[] = ['muriaticAcid', 'calHypo'];

export const isProduct = (chemical: Chemical): chemical is Product =>
  chemical !== 'air' && chemical !== 'freshWater';

export const hasStrength = (chemical: Chemical): chemical is StrengthProduct =>
  chemical in MASS_BALANCE;

const fits = (body: Shelf, product: Product): boolean =>
  body.type === 'pool' || !POOL_ONLY.includes(product);

export function acidOf(body: Shelf): Acid {
  const { acid } = body.products;
  if (acid && fits(body, acid)) return acid;
  return body.type === 'pool' ? 'muriaticAcid' : 'sodiumBisulfate';
}

export function chlorineOf(body: Shelf): Chlorine {
  const { chlorine } = body.products;
  if (chlorine && fits(body, chlorine)) return chlorine;
  return hasJets(body) ? 'dichlor' : 'liquidChlorine';
}

/** A shock-sized dose of dichlor would add too much stabilizer to a pool. */
export const allowsDichlor = (body: Shelf, hasAlgae: boolean): boolean =>
  !hasAlgae || body.type !== 'pool';

/** The products that can replace `product` in `body`, including `product` itself. */
export function getProductOptions(body: Shelf, product: Product, hasAlgae: boolean): Product[] {
  const families: (readonly Product[])[] = [ACIDS, CHLORINES];
  const family = families.find((members) => members.includes(product)) ?? [product];
  return family.filter(
    (member) => fits(body, member) && (member !== 'dichlor' || allowsDichlor(body, hasAlgae)),
  );
}

/** The product's percent strength or label rate: the owner's own, or else the usual one. */
export function figureOf(body: Shelf, product: Product): number {
  if (hasStrength(product))
    return body.products.strengths[product] ?? MASS_BALANCE[product].percent;
  const { usual, pool = usual } = LABEL_RATES[product];
  return body.products.rates[product] ?? (body.type === 'pool' ? pool : usual);
}

/** g or mL in 1,000 L for one unit of change: a ppm, a ppb or one label dose. */
export function getDoseFactor(product: Product, figure: number): Decimal {
  if (!hasStrength(product)) return new Decimal(figure);
  const { factor, percent } = MASS_BALANCE[product];
  return figure === percent ? new Decimal(factor) : Decimal.mul(factor, percent).dividedBy(figure);
}

/** The most that one portion may move its reading, in ppm, whatever the strength. */
export function largestChange(product: Product): number {
  if (!hasStrength(product)) return Infinity;
  const { factor, largestPortion = Infinity } = MASS_BALANCE[product];
  return largestPortion / factor;
}

export function withChoice(
  preferences: ProductPreferences,
  { product, figure }: ProductChoice,
): ProductPreferences {
  if (!hasStrength(product)) {
    return { ...preferences, rates: { ...preferences.rates, [product]: figure } };
  }
  return {
    ...preferences,
    acid: ACIDS.find((acid) => acid === product) ?? preferences.acid,
    chlorine: CHLORINES.find((chlorine) => chlorine === product) ?? preferences.chlorine,
    strengths: { ...preferences.strengths, [product]: figure },
  };
}
