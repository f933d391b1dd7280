import type { Note } from '../../../types/plan';
import type { RangedReading } from '../../../types/readings';
import type { HoldReason } from '../../../types/reasons';
import type { Assessment } from '../assess/assessment';
import type { Dose, Treatment } from '../treatment';

/** Why a reading would go without a step. It is reported only if the reading is out of range. */
export type Holds = Partial<Record<RangedReading, HoldReason>>;

export interface Outcome {
  dose?: Dose;
  holds?: Holds;
  notes?: Note[];
}

/** Decides one step, on the water that the earlier steps leave. */
export type Stage = (test: Assessment, treatment: Treatment) => Outcome;

/** A portion never takes the modelled pH below 7.0. The extra covers the model's own error. */
export const PH_FLOOR = 7.02;
