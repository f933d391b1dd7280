import { z } from 'zod/v3';

/** Readings that have an ideal range. Total chlorine only serves to find chloramines. */
export const RANGED_READINGS = [
  'freeCl',
  'bromine',
  'pH',
  'alkalinity',
  'hardness',
  'cya',
  'salt',
  'phosphatePpb',
] as const;
export type RangedReading = (typeof RANGED_READINGS)[number];

export const READINGS = [...RANGED_READINGS, 'totalCl'] as const;
export type Reading = (typeof READINGS)[number];

export const rangeSchema = z.object({ min: z.number(), max: z.number() });
export type Range = z.infer<typeof rangeSchema>;

/** How far strips and drop kits read. */
export const READING_LIMITS: Record<Reading, Range> = {
  freeCl: { min: 0, max: 30 },
  totalCl: { min: 0, max: 30 },
  bromine: { min: 0, max: 40 },
  pH: { min: 6, max: 9 },
  alkalinity: { min: 0, max: 400 },
  hardness: { min: 0, max: 1000 },
  cya: { min: 0, max: 300 },
  salt: { min: 0, max: 8000 },
  phosphatePpb: { min: 0, max: 2500 },
};

/** Past these edges lie the danger bands. */
export const SAFE_PH: Range = { min: 6.8, max: 8.2 };
export const MAX_SAFE_SANITIZER_PPM = 10;

const level = z.number().finite().min(0).nullable().default(null);

/** Null is "not tested", never zero. Strict, so that a misspelled name cannot pass for a blank. */
export const readingsSchema = z.strictObject({
  freeCl: level,
  totalCl: level,
  bromine: level,
  pH: z.number().min(0).max(14).nullable().default(null),
  alkalinity: level,
  hardness: level,
  cya: level,
  salt: level,
  phosphatePpb: level,
  /** The body's own sanitizer pad was darker than the last one on the chart. */
  sanitizerOffScale: z.boolean().default(false),
});
export type Readings = z.infer<typeof readingsSchema>;

export const BLANK_READINGS: Readings = readingsSchema.parse({});
