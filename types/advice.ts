import { z } from 'zod/v3';
import { bodySpecSchema } from './body';
import { conditionSchema } from './condition';
import { doseStepSchema } from './dose-step';
import { findingSchema, planSchema } from './plan';
import { RANGED_READINGS, readingsSchema } from './readings';
import { FLAGS } from './reasons';

export const APP_STORES = ['apple', 'google'] as const;
export type AppStore = (typeof APP_STORES)[number];

/** The lifetime unlock's id in both stores. */
export const PRO_PRODUCT_ID = 'evenwater.pro.lifetime';

/** Proof of purchase. It travels as `Authorization: Bearer <token>`, with the store in its header. */
export interface Entitlement {
  store: AppStore;
  token: string;
}
export const STORE_HEADER = 'X-Store';

export const TREND_WEEKS = 8;
export const MAX_TREND_TESTS = 120;

/** A test as it leaves the phone: codes and numbers, with no name, id, amount or free text. */
const sharedTestSchema = z.object({
  takenAt: z.string().datetime(),
  readings: readingsSchema,
  condition: conditionSchema,
  status: planSchema.shape.status,
  soak: planSchema.shape.soak,
  flags: planSchema.shape.flags.max(FLAGS.length),
  findings: z.array(findingSchema).max(RANGED_READINGS.length),
  steps: z
    .array(
      doseStepSchema
        .pick({ purpose: true, chemical: true, times: true })
        .extend({ timesDone: z.number().int().min(0).max(5) }),
    )
    .max(30),
});
export type SharedTest = z.infer<typeof sharedTestSchema>;

const sharedBodySchema = bodySpecSchema.pick({ type: true, sanitizer: true });

export const adviceRequestSchema = z.object({
  body: sharedBodySchema,
  test: sharedTestSchema,
  previous: sharedTestSchema.nullable(),
});
export type AdviceRequest = z.infer<typeof adviceRequestSchema>;

export const trendsRequestSchema = z.object({
  body: sharedBodySchema,
  tests: z.array(sharedTestSchema).min(2).max(MAX_TREND_TESTS),
});
export type TrendsRequest = z.infer<typeof trendsRequestSchema>;

export const adviceReplySchema = z.object({ advice: z.string().min(1) });
export const trendsReplySchema = z.object({ summary: z.string().min(1) });
