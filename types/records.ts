import { z } from 'zod/v3';
import { idSchema } from './body';
import { conditionSchema } from './condition';
import { UNIT_SYSTEMS } from './dose-step';
import { planRequestSchema, planSchema, type Plan } from './plan';
import { readingsSchema } from './readings';

export const waterTestSchema = z.object({
  id: idSchema,
  bodyId: idSchema,
  takenAt: z.string().datetime(),
  state: z.enum(['draft', 'saved', 'discarded']),
  readings: readingsSchema,
  condition: conditionSchema,
  /** What was in the water when the plan was made, so that it can be made again. */
  recentDoses: planRequestSchema.shape.recentDoses,
  /** Null until the owner asks for results. */
  plan: planSchema.nullable(),
  aiAdvice: z.string().nullable(),
});
export type WaterTest = z.infer<typeof waterTestSchema>;
export type PlannedTest = WaterTest & { plan: Plan };

export const drainEventSchema = z.object({
  id: idSchema,
  bodyId: idSchema,
  at: z.string().datetime(),
  source: z.enum(['app', 'voice']),
  /** Kept from its first tick, since those doses are then in the water. */
  firstFill: planSchema.nullable(),
});
export type DrainEvent = z.infer<typeof drainEventSchema>;

export const settingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  remindersOn: z.boolean(),
  aiEnabled: z.boolean(),
  /** The owner agreed that readings may leave the phone. */
  aiConsent: z.boolean(),
  /** The store's last known answer. */
  proOwned: z.boolean(),
  activeBodyId: idSchema.nullable(),
  /** Paths of unreadable files whose notice the owner dismissed. */
  seenProblems: z.array(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The settings that the owner sets directly. */
export type Preferences = Pick<Settings, 'units' | 'remindersOn' | 'aiEnabled' | 'aiConsent'>;

/** What is in memory of one body's past. */
export interface BodyLog {
  /** Newest first, in every state, with no gaps. It reaches at least the latest saved test. */
  tests: WaterTest[];
  hasOlderTests: boolean;
  lastDrain: DrainEvent | null;
}

/** A file that was left untouched because this version cannot read it. */
export interface FileProblem {
  path: string;
  record: 'settings' | 'body' | 'test' | 'drain';
  cause: 'damaged' | 'newer';
}
