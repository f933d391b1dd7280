const PRODUCT_ID = 'evenwater.pro.lifetime';

export const APPLE_TRANSACTION = {
  id: '1',
  productId: PRODUCT_ID,
  isVerified: true,
  isRevoked: false,
  jws: 'store-token',
};
export const PLAY_PURCHASE = {
  productIds: [PRODUCT_ID],
  state: 1,
  isAcknowledged: false,
  token: 'store-token',
};

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** A fake of the Swift module. A purchase succeeds by default. */
export function createStoreKitModule() {
  const storeKit = {
    ...createEmitter(),
    purchases: [],
    getPrice: jest.fn(async () => '€17.99'),
    getCurrentEntitlements: jest.fn(async () => storeKit.purchases),
    getUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
    sync: jest.fn(async () => 'success'),
    purchase: jest.fn(async () => {
      storeKit.purchases = [APPLE_TRANSACTION];
      return { status: 'success', transaction: APPLE_TRANSACTION };
    }),
  };
  return storeKit;
}

/** A fake of the Kotlin module. A purchase succeeds by default. */
export function createPlayModule() {
  const play = {
    ...createEmitter(),
    purchases: [],
    flowResult: { responseCode: 0, purchases: [PLAY_PURCHASE] },
    connect: jest.fn(async () => 0),
    getPrice: jest.fn(async () => '€17.99'),
    queryPurchases: jest.fn(async () => ({ responseCode: 0, purchases: play.purchases })),
    acknowledgePurchase: jest.fn(async () => 0),
    launchPurchase: jest.fn(async () => {
      play.purchases.push(...play.flowResult.purchases);
      play.emit(play.flowResult);
      return 0;
    }),
  };
  return play;
}
