import { z } from 'zod/v3';
import { productPreferencesSchema } from './products';
import {
  MAX_SAFE_SANITIZER_PPM,
  RANGED_READINGS,
  READING_LIMITS,
  SAFE_PH,
  rangeSchema,
  type Range,
  type RangedReading,
} from './readings';

export const BODY_TYPES = ['hotTub', 'pool', 'swimSpa', 'coldPlunge'] as const;
export type BodyType = (typeof BODY_TYPES)[number];

export const SANITIZERS = ['chlorine', 'bromine', 'salt', 'mineral', 'ozone', 'uv'] as const;
export type Sanitizer = (typeof SANITIZERS)[number];

export const FILL_SOURCES = ['city', 'well', 'softened', 'ro'] as const;
export type FillSource = (typeof FILL_SOURCES)[number];

export const VOLUME_UNITS = ['usGallons', 'ukGallons', 'litres'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const LITRES_PER: Record<VolumeUnit, number> = {
  usGallons: 3.785411784,
  ukGallons: 4.54609,
  litres: 1,
};

export const BODY_LIMITS = {
  nameLength: { min: 1, max: 40 },
  volumeLitres: { min: 100, max: 500_000 },
  bathers: { min: 1, max: 20 },
  usesPerWeek: { min: 0, max: 21 },
} satisfies Record<string, Range>;

/** An owner's own range stops short of the danger bands, and of water too weak to hold a pH. */
export const OWN_RANGE_LIMITS: Record<RangedReading, Range> = {
  ...READING_LIMITS,
  freeCl: { min: 0.1, max: MAX_SAFE_SANITIZER_PPM },
  bromine: { min: 0.1, max: MAX_SAFE_SANITIZER_PPM },
  pH: SAFE_PH,
  alkalinity: { min: 20, max: READING_LIMITS.alkalinity.max },
};

const within = ({ min, max }: Range): z.ZodNumber => z.number().min(min).max(max);

const ownRangesSchema = z
  .record(z.enum(RANGED_READINGS), rangeSchema)
  .superRefine((ranges, context) => {
    for (const reading of RANGED_READINGS) {
      const range = ranges[reading];
      const { min, max } = OWN_RANGE_LIMITS[reading];
      if (range && !(min <= range.min && range.min < range.max && range.max <= max)) {
        const message = `Expected min below max, both from ${min} to ${max}`;
        context.addIssue({ code: 'custom', path: [reading], message });
      }
    }
  });

/** What the dose engine needs to know of a water body. */
export const bodySpecSchema = z.object({
  type: z.enum(BODY_TYPES),
  volumeLitres: within(BODY_LIMITS.volumeLitres),
  sanitizer: z.enum(SANITIZERS),
  fillSource: z.enum(FILL_SOURCES).default('city'),
  bathers: within(BODY_LIMITS.bathers).int().default(2),
  usesPerWeek: within(BODY_LIMITS.usesPerWeek).int().default(3),
  ozoneOrUv: z.boolean().default(false),
  ranges: ownRangesSchema.default({}),
  products: productPreferencesSchema.default({}),
});
export type BodySpec = z.infer<typeof bodySpecSchema>;

/** Ids become file names, so they hold nothing that a path could misread. */
export const idSchema = z.string().regex(/^[\w-]{1,80}$/);

/** The last drain is not stored here: it is the body's newest drain event. */
export const waterBodySchema = bodySpecSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  displayUnit: z.enum(VOLUME_UNITS),
  createdAt: z.string().datetime(),
});
export type WaterBody = z.infer<typeof waterBodySchema>;

/** What the body editor sets. */
export type BodyDetails = Omit<WaterBody, 'id' | 'createdAt' | 'products'>;
