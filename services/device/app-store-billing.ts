import { PRO_PRODUCT_ID } from '../../types/advice';
import type { Billing } from '../../types/services';

interface StoreKitTransaction {
  id: string;
  productId: string;
  isVerified: boolean;
  isRevoked: boolean;
  jws: string;
}

type StoreKitStatus = 'success' | 'pending' | 'userCancelled' | 'networkError' | 'error';

/** Implemented by `modules/billing/ios/EvenwaterBillingModule.swift`. */
interface StoreKitModule {
  getPrice(productId: string): Promise<string | null>;
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  getUnfinishedTransactions(): Promise<StoreKitTransaction[]>;
  finishTransaction(id: string): Promise<void>;
  purchase(
    productId: string,
  ): Promise<{ status: StoreKitStatus; transaction?: StoreKitTransaction }>;
  sync(): Promise<StoreKitStatus>;
  addListener(event: 'onTransactionUpdate', listener: () => void): { remove(): void };
}

/** A family-shared transaction passes the same check as the buyer's own. */
const grantsPro = ({ productId, isVerified, isRevoked }: StoreKitTransaction): boolean =>
  productId === PRO_PRODUCT_ID && isVerified && !isRevoked;

export function createAppStoreBilling(storeKit: StoreKitModule): Billing {
  async function finishVerifiedTransactions(): Promise<void> {
    for (const { id, isVerified } of await storeKit.getUnfinishedTransactions()) {
      if (isVerified) await storeKit.finishTransaction(id);
    }
  }

  async function findProTransaction(): Promise<StoreKitTransaction | undefined> {
    // Approvals and family shares arrive outside `purchase`, and stay unfinished until here.
    await finishVerifiedTransactions();
    return (await storeKit.getCurrentEntitlements()).find(grantsPro);
  }

  return {
    sharesWithFamily: true,

    getStatus: async () => ({ proOwned: (await findProTransaction()) !== undefined }),

    async getEntitlement() {
      const transaction = await findProTransaction();
      return transaction ? { store: 'apple', token: transaction.jws } : null;
    },

    async getPrice() {
      const price = await storeKit.getPrice(PRO_PRODUCT_ID);
      if (!price) throw new Error(`StoreKit returned no product with id ${PRO_PRODUCT_ID}.`);
      return price;
    },

    async purchase() {
      const { status, transaction } = await storeKit.purchase(PRO_PRODUCT_ID);
      if (status === 'pending') return 'pending';
      if (status === 'userCancelled') return 'cancelled';
      if (status === 'networkError') return 'unreachable';
      if (!transaction || !grantsPro(transaction)) return 'failed';
      await storeKit.finishTransaction(transaction.id);
      return 'owned';
    },

    async restore() {
      const status = await storeKit.sync();
      if (await findProTransaction()) return 'owned';
      if (status === 'userCancelled') return 'cancelled';
      return status === 'success' ? 'notOwned' : 'unreachable';
    },

    onChange(listener) {
      const subscription = storeKit.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
