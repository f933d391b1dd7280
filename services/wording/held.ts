import type { Finding } from '../../types/plan';
import type { HoldReason } from '../../types/reasons';

/** Why a reading that is out of range has no step. */
export function describeHold(reason: HoldReason, { reading }: Finding): string {
  const texts: Record<HoldReason, string> = {
    fixedByOtherSteps: 'It needs no product of its own. The other steps bring it back.',
    afterWaterChange: 'Fresh water will change it. Retest after the refill for its dose.',
    afterShock:
      'A shock makes the pH pad read false. Retest for this once the sanitizer has fallen.',
    afterPhRises:
      'The low pH comes first. Retest once it is back up, and the next plan will lower this.',
    conflict: 'Add nothing for it until a retest gives readings that agree.',
    maybeBleached:
      'A fresh shock can bleach the pad, so that very high looks like zero. Mix a cup of this water with a cup of distilled water, retest, and double the reading. Add no more before that.',
    fallsByItself: `Add no more, and take out any floater or turn any feeder or cell down. With the cover open it falls by itself, usually in a day or two.`,
    neededForStabilizer: 'Leave it there. It makes up for the high stabilizer.',
    neededForAlgae:
      'Leave it high until the algae is gone, and add no more for now. Then let it fall before anyone gets in.',
    phPadFalse:
      'Sanitizer over 10 ppm makes the pH pad read false. Retest once it has fallen, before you treat this.',
    phUnsteady: 'It has to wait until the alkalinity is up and the pH can be trusted. Retest then.',
    phUntested: 'Lowering it takes acid, which is not safe without a pH reading. Retest with pH.',
    phFloor: 'The product for it would take pH below 7.0. Retest in a few days.',
    stillDissolving: `Your last dose can take ${reading === 'cya' ? 'a week' : 'a day'} to show on a test. Add no more until then.`,
    dilutesOverTime: `No product lowers it, and it is not high enough to change water for. Add nothing that raises it${reading === 'cya' ? ', such as chlorine tablets or dichlor granules' : ''}. It eases as water is replaced.`,
    fillWaterTooHard:
      'Your fill water is too hard for a refill to help. Next time, mix in softened or reverse osmosis water.',
    poolsOnly:
      'Stabilizer is only added to pools. Here it builds up by itself from chlorine granules.',
    afterRetest: 'Retest after the other steps, and the next plan will cover it.',
  };
  return texts[reason];
}
