import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import type { AppStore, Entitlement } from '../../types/advice';

export const STORE_TIMEOUT_MS = 5000;

/** The longest time for which a refunded purchase is still accepted. */
const CACHE_TTL_MS = 10 * 60_000;
const CACHE_MAX_ENTRIES = 50_000;

export interface Purchase {
  /** A hash that is the same for every token of one purchase. */
  key: string;
  isSandbox: boolean;
}

/** Resolves to null for an invalid `token`. Rejects if the store is unavailable. */
export type StoreVerifier = (token: string) => Promise<Purchase | null>;

export type EntitlementVerifier = (entitlement: Entitlement) => Promise<Purchase | null>;

export const hashIdentifier = (store: AppStore, identifier: string): string =>
  createHash('sha256').update(`${store}:${identifier}`).digest('hex');

/** Caches valid purchases, shares concurrent checks of one token, and bounds each check's time. */
export function createEntitlementVerifier(
  verifiers: Record<AppStore, StoreVerifier>,
): EntitlementVerifier {
  const cache = new LRUCache<string, Purchase, Entitlement>({
    max: CACHE_MAX_ENTRIES,
    ttl: CACHE_TTL_MS,
    fetchMethod: async (_key, _staleValue, { context: { store, token } }) =>
      (await verifiers[store](token)) ?? undefined,
  });
  return async (entitlement) => {
    const key = hashIdentifier(entitlement.store, entitlement.token);
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    return (await cache.fetch(key, { context: entitlement, signal })) ?? null;
  };
}
