import type { Condition } from '../../types/condition';

/** Each area's name, and the hint that tells its choices apart. */
export const CONDITION_WORDS: Record<keyof Condition, { name: string; hint: string }> = {
  clarity: {
    name: 'Clarity',
    hint: 'Hazy has lost its sparkle. Cloudy blurs the bottom. Milky hides it.',
  },
  foam: {
    name: 'Foam',
    hint: 'Light foam fades within a minute of the water going still. Heavy foam stays.',
  },
  smell: {
    name: 'Smell',
    hint: 'Chemical is sharp, like an indoor pool. Musty is damp or stale.',
  },
  color: {
    name: 'Color',
    hint: 'Normal water looks blue in place, and counts as clear. Choose blue only for a blue tint in a white cup.',
  },
  deposits: {
    name: 'Deposits',
    hint: 'Scale is rough and white. Slime is slippery.',
  },
};
