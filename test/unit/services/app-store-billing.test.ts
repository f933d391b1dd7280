import { createAppStoreBilling } from '../../../services/device/app-store-billing';
import { APPLE_TRANSACTION, createStoreKitModule } from '../../support/billing-modules';

let storeKit;
let billing;
beforeEach(() => {
  storeKit = createStoreKitModule();
  billing = createAppStoreBilling(storeKit);
});

test.each([
  ['verified', 'owned', { status: 'success', transaction: APPLE_TRANSACTION }],
  [
    'unverified',
    'failed',
    { status: 'success', transaction: { ...APPLE_TRANSACTION, isVerified: false } },
  ],
  ['deferred', 'pending', { status: 'pending' }],
  ['dismissed', 'cancelled', { status: 'userCancelled' }],
  ['offline', 'unreachable', { status: 'networkError' }],
  ['rejected', 'failed', { status: 'error' }],
])('a purchase that is %s gives "%s"', async (_name, expected, nativeResult) => {
  storeKit.purchase.mockResolvedValue(nativeResult);
  expect(await billing.purchase()).toBe(expected);
});

test('a verified purchase is finished', async () => {
  await billing.purchase();
  expect(storeKit.finishTransaction).toHaveBeenCalledWith('1');
});

test('a status check finishes only verified transactions', async () => {
  storeKit.getUnfinishedTransactions.mockResolvedValue([
    APPLE_TRANSACTION,
    { ...APPLE_TRANSACTION, id: '2', isVerified: false },
  ]);
  await billing.getStatus();
  expect(storeKit.finishTransaction.mock.calls).toEqual([['1']]);
});

test.each([
  [{}, true],
  [{ isRevoked: true }, false],
  [{ isVerified: false }, false],
  [{ productId: 'other' }, false],
])('an entitlement with %j gives proOwned %s', async (changes, proOwned) => {
  storeKit.purchases = [{ ...APPLE_TRANSACTION, ...changes }];
  expect(await billing.getStatus()).toEqual({ proOwned });
});

test('a status check does not prompt for the App Store password', async () => {
  await billing.getStatus();
  expect(storeKit.sync).not.toHaveBeenCalled();
});

test.each([
  ['success', 'notOwned'],
  ['userCancelled', 'cancelled'],
  ['networkError', 'unreachable'],
])('a restore with no entitlement and sync status %s gives "%s"', async (status, expected) => {
  storeKit.sync.mockResolvedValue(status);
  expect(await billing.restore()).toBe(expected);
});
