import type { PurchaseResult, RestoreResult } from '../types/services';
import type { Core } from './core';

export interface ProActions {
  /** Leaves `proOwned` unchanged if the store is unreachable. */
  refreshPro(): Promise<void>;
  loadProPrice(): Promise<void>;
  buyPro(): Promise<PurchaseResult>;
  restorePro(): Promise<RestoreResult>;
}

export function createProActions(core: Core): ProActions {
  const { billing } = core.services;
  let statusVersion = 0;

  function setOwned(proOwned: boolean): void {
    statusVersion++;
    if (proOwned !== core.store.getState().settings.proOwned)
      core.saveSettingsInBackground({ proOwned });
  }

  return {
    async refreshPro() {
      const requestVersion = ++statusVersion;
      const status = await billing.getStatus().catch(() => null);
      // A stale response must not overwrite the result of a later purchase.
      if (status && requestVersion === statusVersion) setOwned(status.proOwned);
    },

    async loadProPrice() {
      core.store.setState({ proPrice: 'loading' });
      const text = await billing.getPrice().catch(() => null);
      core.store.setState({ proPrice: text === null ? 'unreachable' : { text } });
    },

    async buyPro() {
      const result = await billing.purchase();
      if (result === 'owned') setOwned(true);
      return result;
    },

    async restorePro() {
      const result = await billing.restore();
      if (result === 'owned' || result === 'notOwned') setOwned(result === 'owned');
      return result;
    },
  };
}
