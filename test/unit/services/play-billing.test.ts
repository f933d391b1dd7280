import { createPlayBilling } from '../../../services/device/play-billing';
import { PLAY_PURCHASE, createPlayModule } from '../../support/billing-modules';

const PENDING_PURCHASE = { ...PLAY_PURCHASE, state: 2 };

let play;
let billing;
beforeEach(() => {
  play = createPlayModule();
  billing = createPlayBilling(play);
});

test.each([
  ['PURCHASED', 'owned', 0, [PLAY_PURCHASE]],
  ['PENDING', 'pending', 0, [PENDING_PURCHASE]],
  ['USER_CANCELED', 'cancelled', 1, []],
  ['ERROR', 'failed', 6, []],
  ['NETWORK_ERROR', 'unreachable', 12, []],
])('a flow that ends with %s gives "%s"', async (_name, expected, responseCode, purchases) => {
  play.flowResult = { responseCode, purchases };
  expect(await billing.purchase()).toBe(expected);
});

test('ITEM_ALREADY_OWNED queries the purchases again', async () => {
  play.purchases = [PLAY_PURCHASE];
  play.launchPurchase.mockResolvedValue(7);
  expect(await billing.purchase()).toBe('owned');
});

test('a completed purchase is acknowledged', async () => {
  await billing.purchase();
  expect(play.acknowledgePurchase).toHaveBeenCalledWith('store-token');
});

test.each([
  ['an unacknowledged', 1, PLAY_PURCHASE],
  ['an acknowledged', 0, { ...PLAY_PURCHASE, isAcknowledged: true }],
  ['a pending', 0, PENDING_PURCHASE],
])(
  'a status check with %s purchase sends %d acknowledgements',
  async (_name, expectedCount, purchase) => {
    play.purchases = [purchase];
    await billing.getStatus();
    expect(play.acknowledgePurchase).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a failed query rejects, so that it cannot remove Pro', async () => {
  play.queryPurchases.mockResolvedValue({ responseCode: 2, purchases: [] });
  await expect(billing.getStatus()).rejects.toThrow('responseCode 2');
});

test('a failed connection is retried on the next call', async () => {
  play.connect.mockResolvedValueOnce(3);
  expect([await billing.restore(), await billing.restore()]).toEqual(['unreachable', 'notOwned']);
});

test('concurrent calls share one connection attempt', async () => {
  await Promise.all([billing.getStatus(), billing.getPrice()]);
  expect(play.connect).toHaveBeenCalledTimes(1);
});
