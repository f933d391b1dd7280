import type { PurchaseResult, RestoreResult } from '../types/services';
import type { Core } from './core';

export interface ProActions {
  /** Resolves to false if the store is unreachable, leaving `proOwned` unchanged. */
  refreshPro(): Promise<boolean>;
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
      return status !== null;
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
