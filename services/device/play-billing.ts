import { PRO_PRODUCT_ID } from '../../types/advice';
import type { Billing, PurchaseResult } from '../../types/services';

/** `BillingClient.BillingResponseCode`. */
const RESPONSE_CODES = {
  serviceTimeout: -3,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  itemAlreadyOwned: 7,
  networkError: 12,
};
const UNREACHABLE_CODES = [
  RESPONSE_CODES.serviceTimeout,
  RESPONSE_CODES.serviceDisconnected,
  RESPONSE_CODES.serviceUnavailable,
  RESPONSE_CODES.networkError,
];

/** `Purchase.PurchaseState`. */
const PURCHASE_STATES = { purchased: 1, pending: 2 };

interface PlayPurchase {
  productIds: string[];
  state: number;
  isAcknowledged: boolean;
  token: string;
}

interface PurchasesResponse {
  responseCode: number;
  purchases: PlayPurchase[];
}

/** Implemented by `EvenwaterBillingModule.kt`. Each bare number is a response code. */
interface PlayModule {
  connect(): Promise<number>;
  getPrice(productId: string): Promise<string | null>;
  queryPurchases(): Promise<PurchasesResponse>;
  launchPurchase(productId: string): Promise<number>;
  acknowledgePurchase(token: string): Promise<number>;
  addListener(
    event: 'onPurchasesUpdate',
    listener: (response: PurchasesResponse) => void,
  ): { remove(): void };
}

const findPro = (
  purchases: PlayPurchase[],
  state: keyof typeof PURCHASE_STATES,
): PlayPurchase | undefined =>
  purchases.find(
    (purchase) =>
      purchase.productIds.includes(PRO_PRODUCT_ID) && purchase.state === PURCHASE_STATES[state],
  );

function getOwnership(purchases: PlayPurchase[]): 'owned' | 'pending' | undefined {
  if (findPro(purchases, 'purchased')) return 'owned';
  return findPro(purchases, 'pending') && 'pending';
}

export function createPlayBilling(play: PlayModule): Billing {
  let pendingConnection: Promise<number> | null = null;

  /** Concurrent callers share one attempt, because Play rejects a second `startConnection`. */
  async function ensureConnected(): Promise<void> {
    pendingConnection ??= play.connect().finally(() => (pendingConnection = null));
    const responseCode = await pendingConnection;
    if (responseCode !== RESPONSE_CODES.ok)
      throw new Error(`Play Billing connect failed with responseCode ${responseCode}.`);
  }

  /** Play refunds an unacknowledged purchase after three days. Every query retries a failure. */
  async function acknowledgePro(purchases: PlayPurchase[]): Promise<void> {
    const purchase = findPro(purchases, 'purchased');
    if (purchase && !purchase.isAcknowledged) await play.acknowledgePurchase(purchase.token);
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    await ensureConnected();
    const { responseCode, purchases } = await play.queryPurchases();
    if (responseCode !== RESPONSE_CODES.ok)
      throw new Error(`Play Billing queryPurchases failed with responseCode ${responseCode}.`);
    await acknowledgePro(purchases);
    return purchases;
  }

  /** `launchPurchase` only opens the sheet. The outcome arrives as an event. */
  async function runPurchaseFlow(): Promise<PurchasesResponse> {
    await ensureConnected();
    let subscription: { remove(): void } | undefined;
    const outcome = new Promise<PurchasesResponse>((resolve) => {
      subscription = play.addListener('onPurchasesUpdate', resolve);
    });
    try {
      const responseCode = await play.launchPurchase(PRO_PRODUCT_ID);
      return responseCode === RESPONSE_CODES.ok ? await outcome : { responseCode, purchases: [] };
    } finally {
      subscription?.remove();
    }
  }

  async function purchasePro(): Promise<PurchaseResult> {
    const { responseCode, purchases } = await runPurchaseFlow();
    switch (responseCode) {
      case RESPONSE_CODES.ok:
        await acknowledgePro(purchases);
        return getOwnership(purchases) ?? 'failed';
      case RESPONSE_CODES.itemAlreadyOwned:
        return getOwnership(await queryPurchases()) ?? 'failed';
      case RESPONSE_CODES.userCanceled:
        return 'cancelled';
      default:
        return UNREACHABLE_CODES.includes(responseCode) ? 'unreachable' : 'failed';
    }
  }

  return {
    sharesWithFamily: false,

    getStatus: async () => ({ proOwned: getOwnership(await queryPurchases()) === 'owned' }),

    async getEntitlement() {
      const purchase = findPro(await queryPurchases(), 'purchased');
      return purchase ? { store: 'google', token: purchase.token } : null;
    },

    async getPrice() {
      await ensureConnected();
      const price = await play.getPrice(PRO_PRODUCT_ID);
      if (!price) throw new Error(`Play Billing returned no product with id ${PRO_PRODUCT_ID}.`);
      return price;
    },

    purchase: () => purchasePro().catch(() => 'unreachable'),

    restore: () =>
      queryPurchases().then(
        (purchases) => getOwnership(purchases) ?? 'notOwned',
        () => 'unreachable',
      ),

    onChange(listener) {
      const subscription = play.addListener('onPurchasesUpdate', listener);
      return () => subscription.remove();
    },
  };
}
