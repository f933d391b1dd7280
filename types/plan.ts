import { z } from 'zod/v3';
import { bodySpecSchema } from './body';
import { SYMPTOMS, conditionSchema } from './condition';
import { UNIT_SYSTEMS, doseStepSchema } from './dose-step';
import { CHEMICALS } from './products';
import { RANGED_READINGS, rangeSchema, readingsSchema } from './readings';
import { CAUSES, FLAGS, HOLD_REASONS, NOTES, SOAK_REASONS } from './reasons';

/** From best to worst. */
export const STATUSES = ['balanced', 'fair', 'adjust', 'urgent'] as const;
export type Status = (typeof STATUSES)[number];

/** From the strictest answer to the mildest. */
export const SOAK_ANSWERS = ['no', 'wait', 'unknown', 'yes'] as const;
export type Soak = (typeof SOAK_ANSWERS)[number];

const recentDoseSchema = z.object({
  chemical: z.enum(CHEMICALS),
  hoursAgo: z.number().min(0),
  shock: z.boolean().default(false),
  /** The dose was a shock in a plan that diagnosed algae. */
  forAlgae: z.boolean().default(false),
  /** The time that the dose needs to spread through the water. */
  mixingMin: z.number().min(0).max(60).default(30),
});
export type RecentDose = z.infer<typeof recentDoseSchema>;

export const planRequestSchema = z.object({
  body: bodySpecSchema,
  readings: readingsSchema.default({}),
  condition: conditionSchema.default({}),
  recentDoses: z.array(recentDoseSchema).default([]),
  units: z.enum(UNIT_SYSTEMS).default('us'),
  /** Plan for fresh fill water, in place of the readings and condition. */
  firstFill: z.boolean().default(false),
  /** An earlier plan for the same test. Its ticked portions stay, and the rest is planned again. */
  previousSteps: z.array(doseStepSchema).default([]),
});
export type PlanRequest = z.infer<typeof planRequestSchema>;

/** `maxExcluded` marks "under 40", where 40 itself is out. */
const idealRangeSchema = rangeSchema.extend({ maxExcluded: z.literal(true).optional() });
export type IdealRange = z.infer<typeof idealRangeSchema>;

export const findingSchema = z.object({
  reading: z.enum(RANGED_READINGS),
  value: z.number(),
  /** The true value is somewhere above `value`. */
  offScale: z.boolean(),
  range: idealRangeSchema,
  level: z.enum(['low', 'nearLow', 'ideal', 'nearHigh', 'high']),
  status: z.enum(STATUSES),
});
export type Finding = z.infer<typeof findingSchema>;

/** `value` is the one number that the reason speaks of, such as the level to wait for. */
const soakReasonSchema = z.object({ code: z.enum(SOAK_REASONS), value: z.number().optional() });
export type SoakReason = z.infer<typeof soakReasonSchema>;

const noteSchema = z.object({ code: z.enum(NOTES), value: z.number().optional() });
export type Note = z.infer<typeof noteSchema>;

const heldSchema = z.object({ reading: z.enum(RANGED_READINGS), reason: z.enum(HOLD_REASONS) });
export type Held = z.infer<typeof heldSchema>;

const diagnosisSchema = z.object({
  symptom: z.enum(SYMPTOMS),
  status: z.enum(STATUSES),
  /** Most likely first. `supported` means that this test's readings point to it. */
  causes: z.array(z.object({ code: z.enum(CAUSES), supported: z.boolean() })),
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;

/** What the amounts were sized for. A change to any of it puts the plan out of date. */
const basisSchema = bodySpecSchema.pick({
  type: true,
  volumeLitres: true,
  sanitizer: true,
  ozoneOrUv: true,
  ranges: true,
});
export type Basis = z.infer<typeof basisSchema>;

export const planSchema = z.object({
  status: z.enum(STATUSES),
  soak: z.enum(SOAK_ANSWERS),
  soakReasons: z.array(soakReasonSchema),
  flags: z.array(z.enum(FLAGS)),
  steps: z.array(doseStepSchema),
  held: z.array(heldSchema),
  /** The water after all steps, for each reading that can be predicted. */
  expected: z.record(z.enum([...RANGED_READINGS, 'saturationIndex']), z.number()),
  findings: z.array(findingSchema),
  notTested: z.array(z.enum(RANGED_READINGS)),
  diagnoses: z.array(diagnosisSchema),
  notes: z.array(noteSchema),
  basis: basisSchema,
});
export type Plan = z.infer<typeof planSchema>;

export interface Refusal {
  refused: 'nothingTested';
}
