import { CHLORINES, type Chemical, type Product } from '../../types/products';

const SPRINKLE = 'Sprinkle it over moving water.';
const POUR = 'Pour it slowly into moving water.';
const GRANULES = `Wear gloves and use a dry scoop of its own. ${SPRINKLE} Keep it away from acid and from every other kind of chlorine.`;

/** The name on the shelf, the ingredient on the label, and how to handle it. */
export const PRODUCT_WORDS: Record<
  Product,
  { shelf: string; ingredient?: string; handling: string }
> = {
  sodiumBicarbonate: {
    shelf: 'Alkalinity increaser',
    ingredient: 'sodium bicarbonate',
    handling: `${SPRINKLE} Plain baking soda is the same thing.`,
  },
  sodaAsh: {
    shelf: 'pH increaser',
    ingredient: 'soda ash',
    handling: `The label may say sodium carbonate. ${SPRINKLE} Go slowly, or the water turns cloudy. Keep the dust out of your eyes.`,
  },
  sodiumBisulfate: {
    shelf: 'pH decreaser',
    ingredient: 'sodium bisulfate',
    handling:
      'This is an acid, so wear gloves and eye protection. Stir it into a bucket of water, then pour that in. Never let it touch chlorine or bromine.',
  },
  muriaticAcid: {
    shelf: 'Liquid pH decreaser',
    ingredient: 'muriatic acid',
    handling:
      'This is a strong acid. Wear gloves and eye protection, stand upwind, and pour low and slowly in front of a return jet. Never add water to it, and never let it near chlorine.',
  },
  calciumChloride: {
    shelf: 'Hardness increaser',
    ingredient: 'calcium chloride',
    handling: `It gets very hot when wet, so never dissolve it in a bucket first. ${SPRINKLE}`,
  },
  salt: {
    shelf: 'Pool or spa salt',
    ingredient: 'sodium chloride',
    handling:
      'Use salt with no iodine or additives. Switch the salt cell off, spread the salt out and brush until it is gone. Switch the cell back on after the wait.',
  },
  cyanuricAcid: {
    shelf: 'Stabilizer',
    ingredient: 'cyanuric acid',
    handling:
      'Hang it in a sock in front of a return jet, clear of the wall. Don’t backwash for a week.',
  },
  dichlor: { shelf: 'Chlorine granules', ingredient: 'dichlor', handling: GRANULES },
  liquidChlorine: {
    shelf: 'Liquid chlorine',
    ingredient: 'sodium hypochlorite',
    handling: `Wear gloves and eye protection. ${POUR} Use no scented or splashless bleach, and never let it near acid.`,
  },
  calHypo: {
    shelf: 'Pool shock',
    ingredient: 'calcium hypochlorite',
    handling: `${GRANULES} Brush any that settles, and never put it in a feeder.`,
  },
  brominatingGranules: {
    shelf: 'Bromine granules',
    ingredient: 'brominating concentrate',
    handling: GRANULES,
  },
  mps: {
    shelf: 'Non-chlorine oxidizer',
    ingredient: 'MPS',
    handling: `It is often sold as non-chlorine shock. Wear gloves and use a dry scoop. ${SPRINKLE}`,
  },
  sodiumBromide: { shelf: 'Bromide starter', ingredient: 'sodium bromide', handling: SPRINKLE },
  phosphateRemover: {
    shelf: 'Phosphate remover',
    ingredient: 'concentrate',
    handling: `${POUR} The water may cloud for a day. Rinse the filter afterward.`,
  },
  clarifier: {
    shelf: 'Clarifier',
    handling: `${POUR} More is not better: too much makes water cloudy. Rinse the filter the next day.`,
  },
  enzyme: { shelf: 'Enzyme cleaner', handling: POUR },
  sequestrant: {
    shelf: 'Stain and scale control',
    ingredient: 'sequestrant',
    handling: `Wear gloves. ${POUR}`,
  },
};

const OXIDIZER_HAZARD = 'Wear gloves. Never let it touch another product.';

/** The one handling line that a step shows without being expanded. */
export const HAZARD_TEXTS: Partial<Record<Chemical, string>> = {
  muriaticAcid:
    'Strong acid. Wear gloves and goggles, avoid the fumes, and use a plastic measure kept only for this.',
  sodiumBisulfate: 'Acid. Wear gloves, and use a scoop kept only for this.',
  calciumChloride: 'Add it dry. It gets hot in a bucket.',
  dichlor: OXIDIZER_HAZARD,
  liquidChlorine: OXIDIZER_HAZARD,
  calHypo: OXIDIZER_HAZARD,
  brominatingGranules: OXIDIZER_HAZARD,
  mps: OXIDIZER_HAZARD,
};

/** "pH decreaser (sodium bisulfate 93%)". */
export function formatProductName(product: Product, percent: number | null): string {
  const { shelf, ingredient } = PRODUCT_WORDS[product];
  if (!ingredient) return shelf;
  if (percent === null || percent === 100) return `${shelf} (${ingredient})`;
  return `${shelf} (${ingredient} ${percent < 20 ? percent : Math.round(percent)}%)`;
}

export const getStrengthHint = (product: Product): string =>
  product === 'brominatingGranules' || CHLORINES.some((chlorine) => chlorine === product)
    ? 'Use the label’s “available chlorine” figure, not the 99% in the list of ingredients.'
    : 'Use the label’s figure for the active ingredient.';
