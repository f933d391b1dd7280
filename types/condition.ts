import { z } from 'zod/v3';

/** The first choice of each area is normal water. */
export const CONDITION_CHOICES = {
  clarity: ['clear', 'hazy', 'cloudy', 'milky'],
  foam: ['none', 'light', 'heavy'],
  smell: ['none', 'chemical', 'musty'],
  color: ['clear', 'green', 'brown', 'blue'],
  deposits: ['none', 'scale', 'slime'],
} as const;

export const conditionSchema = z.strictObject({
  clarity: z.enum(CONDITION_CHOICES.clarity).default('clear'),
  foam: z.enum(CONDITION_CHOICES.foam).default('none'),
  smell: z.enum(CONDITION_CHOICES.smell).default('none'),
  color: z.enum(CONDITION_CHOICES.color).default('clear'),
  deposits: z.enum(CONDITION_CHOICES.deposits).default('none'),
});
export type Condition = z.infer<typeof conditionSchema>;

export const NORMAL_CONDITION: Condition = conditionSchema.parse({});

/** Every choice that is not normal, under a name that is unique across the five areas. */
export const SYMPTOMS = [
  'slime',
  'green',
  'milky',
  'cloudy',
  'brown',
  'blue',
  'heavyFoam',
  'mustySmell',
  'chemicalSmell',
  'scale',
  'hazy',
  'lightFoam',
] as const;
export type Symptom = (typeof SYMPTOMS)[number];
