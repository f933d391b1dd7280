import type { Measure, Unit } from '../../../types/dose-step';

/** Each unit in grams (weights) or millilitres (volumes). */
const UNIT_SIZE: Record<Unit, number> = {
  g: 1,
  kg: 1000,
  oz: 28.349523125,
  lb: 453.59237,
  ml: 1,
  l: 1000,
  tsp: 4.92892159375,
  tbsp: 14.78676478125,
  floz: 29.5735295625,
  cup: 236.5882365,
  gal: 3785.411784,
};

const WEIGHTS: Unit[] = ['g', 'kg', 'oz', 'lb'];

/** The size of `unit` in grams for a powder, which has a `density`, and in mL for a liquid. */
export const getUnitSize = (unit: Unit, density: number | undefined): number =>
  UNIT_SIZE[unit] * (WEIGHTS.includes(unit) ? 1 : (density ?? 1));

export const getQuantity = ({ amount, unit }: Measure, density: number | undefined): number =>
  getUnitSize(unit, density) * Number(amount);
