import type { AdviceFailure, PurchaseResult, RestoreResult } from '../../types/services';

export const ADVICE_FAILURE_TEXTS: Record<AdviceFailure, string> = {
  offline: 'AI advice unavailable offline',
  refused: 'Your Pro purchase could not be confirmed. Try again, or restore it in Settings.',
  quota: 'You have reached the limit for AI advice. It resets within a day.',
  unavailable: 'AI advice is not answering right now. Try again in a moment.',
};

export const AI_CONSENT_TEXT =
  'To write this, Evenwater sends your readings, how the water looks, the steps, and your water body’s type and sanitizer to our server and its AI provider. It never sends names.';

export const BILLING_RESULT_TEXTS: Record<PurchaseResult | RestoreResult, string> = {
  owned: 'Pro is unlocked. Thank you!',
  pending: 'Your purchase is waiting for approval. Pro unlocks by itself once it goes through.',
  cancelled: 'Canceled. You were not charged.',
  failed: 'The purchase did not go through. Please try again.',
  notOwned: 'The store has no Pro purchase for this account.',
  unreachable: 'The store can’t be reached. Check your connection and try again.',
};
