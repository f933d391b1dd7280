import { SYMPTOMS, type Condition, type Symptom } from '../../../types/condition';
import type { Status } from '../../../types/plan';
import type { Cause } from '../../../types/reasons';

interface SymptomRule {
  shows: (condition: Condition) => boolean;
  status: Status;
  /** The commonest first. */
  causes: Cause[];
}

const MURKY_CAUSES: Cause[] = [
  'lowSanitizer',
  'highPh',
  'dirtyFilter',
  'batherWaste',
  'highAlkalinity',
  'highHardness',
];
const FOAM_CAUSES: Cause[] = ['soap', 'batherWaste', 'lowHardness', 'oldWater'];

export const SYMPTOM_RULES: Record<Symptom, SymptomRule> = {
  hazy: { shows: (c) => c.clarity === 'hazy', status: 'fair', causes: MURKY_CAUSES },
  cloudy: { shows: (c) => c.clarity === 'cloudy', status: 'urgent', causes: MURKY_CAUSES },
  milky: { shows: (c) => c.clarity === 'milky', status: 'urgent', causes: MURKY_CAUSES },
  lightFoam: { shows: (c) => c.foam === 'light', status: 'fair', causes: FOAM_CAUSES },
  heavyFoam: { shows: (c) => c.foam === 'heavy', status: 'adjust', causes: FOAM_CAUSES },
  chemicalSmell: {
    shows: (c) => c.smell === 'chemical',
    status: 'adjust',
    causes: ['chloramines', 'highSanitizer', 'batherWaste', 'lowPh'],
  },
  mustySmell: {
    shows: (c) => c.smell === 'musty',
    status: 'adjust',
    causes: ['lowSanitizer', 'dirtyFilter', 'dampCover', 'oldWater'],
  },
  green: {
    shows: (c) => c.color === 'green',
    status: 'urgent',
    causes: ['algae', 'copper', 'lowSanitizer', 'highStabilizer', 'phosphate'],
  },
  brown: {
    shows: (c) => c.color === 'brown',
    status: 'adjust',
    causes: ['iron', 'leaves', 'lowPh'],
  },
  blue: { shows: (c) => c.color === 'blue', status: 'adjust', causes: ['copper', 'lowPh'] },
  scale: {
    shows: (c) => c.deposits === 'scale',
    status: 'adjust',
    causes: ['highPh', 'highHardness', 'highAlkalinity', 'oldWater'],
  },
  slime: {
    shows: (c) => c.deposits === 'slime',
    status: 'urgent',
    causes: ['biofilm', 'algae', 'lowSanitizer', 'highStabilizer', 'dirtyFilter'],
  },
};

export const symptomsOf = (condition: Condition): Symptom[] =>
  SYMPTOMS.filter((symptom) => SYMPTOM_RULES[symptom].shows(condition));
