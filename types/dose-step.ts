import { z } from 'zod/v3';
import { CHEMICALS } from './products';
import { RANGED_READINGS } from './readings';

export const UNIT_SYSTEMS = ['us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const UNITS = ['tsp', 'tbsp', 'cup', 'oz', 'lb', 'floz', 'gal', 'g', 'kg', 'ml', 'l'] as const;
export type Unit = (typeof UNITS)[number];

const PURPOSES = [
  'changeWater',
  'raiseAlkalinity',
  'lowerAlkalinity',
  'lowerPh',
  'raisePh',
  'aerate',
  'raiseHardness',
  'raiseSalt',
  'bankBromide',
  'bindMinerals',
  'sanitize',
  'shock',
  'oxidize',
  'raiseStabilizer',
  'removePhosphate',
  'clarify',
  'digestOils',
] as const;
export type Purpose = (typeof PURPOSES)[number];

const decimalText = z.string().regex(/^\d+(\.\d+)?$/);

const measureSchema = z.object({ amount: decimalText, unit: z.enum(UNITS) });
export type Measure = z.infer<typeof measureSchema>;

/** What a step does to one reading, from its rounded amount. */
const effectSchema = z.object({
  reading: z.enum(RANGED_READINGS),
  from: z.number(),
  to: z.number(),
});
export type Effect = z.infer<typeof effectSchema>;

export const doseStepSchema = z.object({
  order: z.number().int(),
  /** Steps that share a number can be added together. */
  group: z.number().int(),
  purpose: z.enum(PURPOSES),
  chemical: z.enum(CHEMICALS),
  /** One portion, exactly as shown. Null for air. */
  amount: decimalText.nullable(),
  unit: z.enum(UNITS).nullable(),
  secondMeasure: measureSchema.nullable(),
  times: z.number().int().min(1).max(5),
  aerateToPh: z.number().nullable(),
  /** After each portion. For air, the time between two checks of the pH. */
  waitMin: z.number().int(),
  startAfterMin: z.number().int(),
  jets: z.enum(['on', 'off', 'any']),
  effects: z.array(effectSchema),
  /** The formula's inputs: change × litres ÷ 1,000 × factor, over all portions, before rounding. */
  working: z.object({ change: z.number(), factor: z.number() }).nullable(),
  strengthPercent: z.number().nullable(),
  /** A limit stopped the step before its target. */
  fallsShort: z.boolean(),
  /** The amount rests on a reading that was assumed. */
  estimate: z.boolean(),
  /** When each portion was ticked. */
  doneAt: z.array(z.string().datetime()),
});
export type DoseStep = z.infer<typeof doseStepSchema>;
