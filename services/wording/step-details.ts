import type { DoseStep, Purpose } from '../../types/dose-step';
import type { Basis } from '../../types/plan';
import { POWDER_DENSITY, isProduct } from '../dosing/products';
import { groupDigits, formatVolume } from './numbers';
import { PRODUCT_WORDS } from './products';

const PURPOSE_EXPLANATIONS: Record<Purpose, string> = {
  changeWater:
    'No product takes hardness, stabilizer, salt or slime out of water. Only fresh water does.',
  raiseAlkalinity:
    'Alkalinity holds pH steady, so it comes first. The amount allows for what any pH step does to it.',
  lowerAlkalinity:
    'High alkalinity keeps pushing pH up. pH decreaser lowers both, and air brings the pH back without the alkalinity.',
  lowerPh: 'High pH weakens sanitizer, clouds the water and leaves scale.',
  raisePh:
    'Low pH stings eyes and eats heaters and seals. This raises alkalinity too, and the plan allows for that.',
  aerate: 'Bubbles drive carbon dioxide out of the water. That raises pH and changes nothing else.',
  raiseHardness: 'Soft water foams, and pulls calcium out of plaster and grout.',
  raiseSalt:
    'Your salt cell needs this much salt to make chlorine. Only draining removes salt, so check the reading first.',
  bankBromide: 'New water has no bromide. This is the reserve that your bromine is made from.',
  bindMinerals: 'This keeps metal and calcium dissolved, so that they don’t stain or crust.',
  sanitize:
    'Sanitizer kills germs. It only falls from here, so the dose aims for the upper part of its range.',
  shock: 'A large dose at once destroys algae and built-up waste that a normal level cannot.',
  oxidize:
    'There is enough sanitizer already. Oxidizer burns off the waste behind smells, foam and cloudiness.',
  raiseStabilizer:
    'Stabilizer shields chlorine from the sun. It can take a week to show on a test.',
  removePhosphate: 'Phosphate feeds algae.',
  clarify: 'Clarifier clumps fine particles together so that the filter can catch them.',
  digestOils: 'Enzymes break down the body oils and lotions that make foam.',
};

function describeCalculation(
  { chemical, working, effects, times }: DoseStep,
  basis: Basis,
): string | null {
  if (!working) return null;
  const volume = formatVolume(basis.volumeLitres, 'litres');
  if (!isProduct(chemical)) return `${Math.round(working.change * 100)}% of ${volume}.`;

  const unit = POWDER_DENSITY[chemical] ? 'g' : 'mL';
  const formatFigure = (value: number): string => groupDigits(Number(value.toPrecision(3)));
  const total = (working.change * basis.volumeLitres * working.factor) / 1000;
  const rate =
    effects.length > 0
      ? `${formatFigure(working.change)} ${chemical === 'phosphateRemover' ? 'ppb' : 'ppm'} × ${working.factor}`
      : formatFigure(working.change * working.factor);
  const rounding = times > 1 ? `split into ${times} and rounded` : 'rounded';
  return `${rate} ${unit} per 1,000 L × ${volume} = ${formatFigure(total)} ${unit}, ${rounding} to what you can measure.`;
}

/** The chemistry behind a step, one tap away. */
export function getStepDetails(step: DoseStep, basis: Basis): { heading: string; text: string }[] {
  const working = describeCalculation(step, basis);
  return [
    { heading: 'Why', text: PURPOSE_EXPLANATIONS[step.purpose] },
    ...(isProduct(step.chemical)
      ? [{ heading: 'How to add it', text: PRODUCT_WORDS[step.chemical].handling }]
      : []),
    ...(working ? [{ heading: 'The math', text: working }] : []),
  ];
}
