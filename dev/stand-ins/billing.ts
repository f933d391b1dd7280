import type { Billing, PurchaseResult } from '../../types/services';
import { DEV_SETTING_KEYS, DEV_TOKEN } from './settings';

const FAILURE_OUTCOMES: PurchaseResult[] = ['pending', 'cancelled', 'failed', 'unreachable'];

const isOwned = (): boolean => localStorage.getItem(DEV_SETTING_KEYS.proOwned) === 'true';

const getOutcome = (): PurchaseResult =>
  FAILURE_OUTCOMES.find(
    (outcome) => outcome === localStorage.getItem(DEV_SETTING_KEYS.purchaseOutcome),
  ) ?? 'owned';

async function respondIfReachable<T>(value: T): Promise<T> {
  if (getOutcome() === 'unreachable')
    throw new Error(`${DEV_SETTING_KEYS.purchaseOutcome} is "unreachable".`);
  return value;
}

export const createDevBilling = (): Billing => ({
  sharesWithFamily: true,
  getStatus: () => respondIfReachable({ proOwned: isOwned() }),
  getPrice: () => respondIfReachable('$19.99'),
  getEntitlement: () => respondIfReachable(isOwned() ? { store: 'apple', token: DEV_TOKEN } : null),

  async purchase() {
    if (getOutcome() === 'owned') localStorage.setItem(DEV_SETTING_KEYS.proOwned, 'true');
    return getOutcome();
  },

  async restore() {
    if (getOutcome() === 'unreachable') return 'unreachable';
    return isOwned() ? 'owned' : 'notOwned';
  },

  onChange(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
});
