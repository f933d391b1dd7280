import { readFileSync } from 'node:fs';
import { planTreatment } from '../../services/dosing/plan-treatment';
import { planRequestSchema } from '../../types/plan';

export const TYPES = ['hotTub', 'pool', 'swimSpa', 'coldPlunge'];
export const ACIDS = ['sodiumBisulfate', 'muriaticAcid'];

export const TUB = { type: 'hotTub', volumeLitres: 1500, sanitizer: 'chlorine' };
export const POOL = { type: 'pool', volumeLitres: 60000, sanitizer: 'chlorine' };

export const planFor = (request) => planTreatment(planRequestSchema.parse(request));
export const plan = (body, readings, rest = {}) => planFor({ body, readings, ...rest });

export const chemicals = ({ steps }) => steps.map((step) => step.chemical);
export const stepOf = ({ steps }, chemical) => steps.find((step) => step.chemical === chemical);
export const codes = (list) => list.map(({ code }) => code);

export const fixtureLines = (name) =>
  readFileSync(`test/fixtures/${name}`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const SPOON_DENSITY = {
  sodiumBicarbonate: 1.2,
  sodaAsh: 1.1,
  sodiumBisulfate: 1.44,
  calciumChloride: 0.85,
  salt: 1.2,
  cyanuricAcid: 0.92,
  mps: 1.3,
  sodiumBromide: 1.6,
};
const SIZES = {
  g: 1,
  kg: 1000,
  ml: 1,
  l: 1000,
  oz: 28.3495,
  lb: 453.592,
  floz: 29.5735,
  gal: 3785.41,
};

/** One portion as shown, in g or mL per 1,000 L. */
export function portionRate({ chemical, amount, unit }, { volumeLitres }) {
  const size = unit === 'tsp' ? 4.92892 * (SPOON_DENSITY[chemical] ?? 1) : SIZES[unit];
  return (Number(amount) * size * 1000) / volumeLitres;
}

/** Pours the steps as shown. Returns the lowest pH that a portion of acid left. */
export function follow(beaker, steps, body) {
  let lowest = 14;
  for (const step of steps) {
    for (let portion = 0; portion < step.times; portion++) {
      if (step.aerateToPh) beaker.aerate(step.aerateToPh);
      if (step.amount) beaker.pour(step.chemical, portionRate(step, body));
      if (ACIDS.includes(step.chemical)) lowest = Math.min(lowest, beaker.pH);
    }
  }
  return lowest;
}
