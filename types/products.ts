import { z } from 'zod/v3';
import type { Range } from './readings';

export const ACIDS = ['sodiumBisulfate', 'muriaticAcid'] as const;
export type Acid = (typeof ACIDS)[number];

export const CHLORINES = ['dichlor', 'liquidChlorine', 'calHypo'] as const;
export type Chlorine = (typeof CHLORINES)[number];

/** Products dosed by mass balance, from their strength. */
export const STRENGTH_PRODUCTS = [
  'sodiumBicarbonate',
  'sodaAsh',
  ...ACIDS,
  'calciumChloride',
  'salt',
  'cyanuricAcid',
  ...CHLORINES,
  'brominatingGranules',
] as const;
export type StrengthProduct = (typeof STRENGTH_PRODUCTS)[number];

/** Products dosed at the rate on their label. */
export const RATE_PRODUCTS = [
  'mps',
  'sodiumBromide',
  'phosphateRemover',
  'clarifier',
  'enzyme',
  'sequestrant',
] as const;
export type RateProduct = (typeof RATE_PRODUCTS)[number];

export type Product = StrengthProduct | RateProduct;

export const CHEMICALS = [...STRENGTH_PRODUCTS, ...RATE_PRODUCTS, 'freshWater', 'air'] as const;
export type Chemical = (typeof CHEMICALS)[number];

/** Percent strengths that are sold. A figure outside them is a slip, or another line of the label. */
export const STRENGTH_LIMITS: Record<StrengthProduct, Range> = {
  sodiumBicarbonate: { min: 80, max: 100 },
  sodaAsh: { min: 80, max: 100 },
  sodiumBisulfate: { min: 80, max: 100 },
  muriaticAcid: { min: 10, max: 38 },
  calciumChloride: { min: 70, max: 100 },
  salt: { min: 90, max: 100 },
  cyanuricAcid: { min: 90, max: 100 },
  dichlor: { min: 30, max: 63 },
  liquidChlorine: { min: 3, max: 16 },
  calHypo: { min: 40, max: 78 },
  brominatingGranules: { min: 30, max: 63 },
};

/** Label rates that are believable, in g or mL per 1,000 L (phosphate remover: for each ppb). */
export const RATE_LIMITS: Record<RateProduct, Range> = {
  mps: { min: 5, max: 90 },
  sodiumBromide: { min: 5, max: 90 },
  phosphateRemover: { min: 0.001, max: 0.1 },
  clarifier: { min: 0.3, max: 130 },
  enzyme: { min: 0.5, max: 160 },
  sequestrant: { min: 2, max: 400 },
};

export const productPreferencesSchema = z.strictObject({
  acid: z.enum(ACIDS).nullable().default(null),
  chlorine: z.enum(CHLORINES).nullable().default(null),
  strengths: z.record(z.enum(STRENGTH_PRODUCTS), z.number().min(1).max(100)).default({}),
  rates: z.record(z.enum(RATE_PRODUCTS), z.number().positive().max(400)).default({}),
});
export type ProductPreferences = z.infer<typeof productPreferencesSchema>;

/** What the owner has on the shelf: a product, and its percent strength or its label rate. */
export interface ProductChoice {
  product: Product;
  figure: number;
}
