import type { Symptom } from '../../types/condition';
import type { Cause } from '../../types/reasons';

export const SYMPTOM_NAMES: Record<Symptom, string> = {
  hazy: 'Hazy water',
  cloudy: 'Cloudy water',
  milky: 'Milky water',
  lightFoam: 'Light foam',
  heavyFoam: 'Heavy foam',
  chemicalSmell: 'A chemical smell',
  mustySmell: 'A musty smell',
  green: 'Green water',
  brown: 'Brown water',
  blue: 'A blue tint',
  scale: 'Scale',
  slime: 'Slime',
};

/** Each cause, what to do about it, and what to do instead when the test could not show it. */
export const CAUSE_WORDS: Record<Cause, [cause: string, remedy: string, ifUntested?: string]> = {
  lowSanitizer: ['too little sanitizer', 'Test daily until it holds.', 'Test it to find out.'],
  highSanitizer: [
    'too much sanitizer',
    'Leave the cover open and let it fall.',
    'Test it to find out.',
  ],
  chloramines: [
    'used-up chlorine',
    'Leave the cover open to let it air.',
    'Test free and total chlorine to find out.',
  ],
  highStabilizer: [
    'too much stabilizer',
    'Use liquid chlorine, not tablets.',
    'Test it to find out.',
  ],
  phosphate: ['phosphate feeding algae', 'Keep leaves and fertilizer out.', 'Test it to find out.'],
  highPh: ['high pH', 'It should ease once pH is in range.', 'Test it to find out.'],
  lowPh: ['low pH', 'Keep pH in range from now on.', 'Test it to find out.'],
  highAlkalinity: ['high alkalinity', 'It should ease as that comes down.', 'Test it to find out.'],
  highHardness: [
    'hard water',
    'Keep pH at the low end of its range.',
    'Test hardness to find out.',
  ],
  lowHardness: ['soft water', 'It should ease once hardness is up.', 'Test hardness to find out.'],
  algae: ['algae', 'It takes a shock and a brush.'],
  biofilm: ['germs growing in the pipes', 'Only a purge and fresh water clear them.'],
  copper: [
    'dissolved copper',
    'Stop any copper algaecide, and have the heater checked if it comes back.',
  ],
  iron: [
    'iron from the fill water',
    'Rinse the filter daily until it clears, and fill through a hose filter.',
  ],
  dirtyFilter: ['a dirty filter', 'Rinse or backwash it, and run it longer.'],
  batherWaste: ['sweat, oils and lotion', 'Shower before getting in.'],
  soap: ['detergent from swimwear', 'Rinse swimsuits in plain water.'],
  oldWater: ['old water', 'Change it if this keeps coming back.'],
  leaves: ['leaves or dirt', 'Skim, vacuum and empty the baskets.'],
  dampCover: ['mildew on the cover', 'Clean its underside and let it dry.'],
};
