import type { Note } from '../../types/plan';
import type { NoteCode } from '../../types/reasons';
import { SCALING_INDEX } from '../dosing/stages/balance-goal';

function describeSaturation(index: number | undefined): string {
  if (index === undefined)
    return 'Test pH, alkalinity and hardness together to learn whether it is still forming.';
  const verdict =
    index > SCALING_INDEX
      ? 'will still tend to leave scale. Keep pH at the low end of its range'
      : index < -SCALING_INDEX
        ? 'will slowly dissolve scale rather than leave it'
        : 'should leave no new scale';
  return `After this plan the water ${verdict}. Its saturation index is ${index.toFixed(1)}, where 0 is even.`;
}

/** A title and its text. Null where a warning already says it. */
export function describeNote({ code, value }: Note): [title: string, text: string] | null {
  const words: Record<NoteCode, [string, string] | null> = {
    totalBelowFree: null,
    chlorineAndBromine: null,
    readingClamped: [
      'A reading was past the end of the scale',
      'The plan uses the end of the scale instead.',
    ],
    diluteToRead: [
      'To read past the last pad',
      'Mix a cup of this water with a cup of distilled water, test that, and double the reading.',
    ],
    phUnsteady: [
      'The pH reading can’t be trusted yet',
      'With so little alkalinity, pH swings at a touch. Raise the alkalinity, then retest.',
    ],
    aimedLow: [
      'Your water is hard',
      'The plan aims for the low side of pH and alkalinity, so that it leaves less scale.',
    ],
    oxidizerReadsAsChloramine: [
      'It may be the oxidizer',
      'For two days, oxidizer shows on a strip as chloramines.',
    ],
    oxidizerAlreadyIn: [
      'No more oxidizer yet',
      'You added some in the last two days. Give it time, then retest.',
    ],
    oxidizerWouldRaiseBromine: [
      'No oxidizer for now',
      'It would push the bromine even higher. Retest once bromine is back in range.',
    ],
    oxidizerMakesBromine: [
      'Oxidizer raises bromine',
      'The amount is sized to keep bromine within 10 ppm, so it may be less than the label says.',
    ],
    labelDoseAlreadyIn: [
      'Give the last dose time',
      'Clarifier, enzyme and stain control take a day or two to work, and more can make things worse. Keep the filter running.',
    ],
    otherSanitizerScale: [
      'That reading is for the other sanitizer',
      'Many strips print chlorine and bromine on one pad. Read the scale for the one that you use.',
    ],
    testSanitizerFirst: [
      'Test your sanitizer',
      'The cure for this water depends on how much sanitizer is in it. Retest with that reading.',
    ],
    liquidInsteadOfDichlor: [
      'Liquid chlorine this time',
      'Chlorine granules also add stabilizer, and more of that would weaken your chlorine.',
    ],
    dichlorRaisesStabilizer: [
      'Your granules add stabilizer',
      'This dose leaves it above its range. Liquid chlorine adds none.',
    ],
    weakChlorine: [
      'Stabilizer is weakening your chlorine',
      `Until it comes down, top free chlorine up whenever it falls under ${value?.toFixed(1)} ppm.`,
    ],
    stabilizerLowersPh: [
      'Stabilizer lowers pH',
      'It does so over days, while a pool’s pH tends to drift up, so no step offsets it. Retest in two or three days.',
    ],
    checkSaltCell: [
      'Check the salt cell',
      'A dose by hand covers today. Make sure that the cell is on and clean, and turn its output up if chlorine keeps falling.',
    ],
    checkCartridge: [
      'Check the mineral cartridge',
      'Minerals help chlorine but can’t replace it. Most cartridges last about four months.',
    ],
    checkOzone: [
      'Check the ozonator',
      'Ozone helps chlorine but can’t replace it. Look for its stream of fine bubbles.',
    ],
    checkLamp: [
      'Check the UV lamp',
      'UV helps chlorine but can’t replace it. Most lamps fade after about a year, even if they still glow.',
    ],
    checkFeeder: [
      'Check the floater or feeder',
      'Granules cover today. Keep it filled with tablets, and open it a notch if bromine keeps falling.',
    ],
    brushAndRetest: [
      'Brush, filter and retest',
      'Brush every surface and run the filter day and night. Test daily, and stay out until the water is clear and the sanitizer has fallen.',
    ],
    couldBeMetal: [
      'If it is metal instead',
      'Green that stays clear, with no slippery walls, or that deepens after a shock, is copper. Stop shocking, and retest in two days.',
    ],
    couldBeAlgae: [
      'If it is algae instead',
      'Algae clouds the water, makes walls slippery and uses up sanitizer overnight. If you see that, retest.',
    ],
    noShockOnMetal: [
      'Don’t shock this water',
      'Shock and oxidizer turn dissolved metal into stains.',
    ],
    saturation: ['Will scale keep forming?', describeSaturation(value)],
    wellMetals: [
      'Well water often carries metals',
      'Iron and copper stain once sanitizer goes in. Fill through a hose filter if you can.',
    ],
    softenedFill: [
      'Softened water has little calcium',
      'Most systems need hardness increaser with it.',
    ],
    pureFill: [
      'Reverse osmosis water has no minerals',
      'Alkalinity and hardness both have to be raised from zero.',
    ],
  };
  return words[code];
}
