import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { APPLE_TRANSACTION, PLAY_PURCHASE } from '../support/billing-modules';
import { nativeModules } from './support/device';
import { advanceTime, launchWithTub, saveTest, takeTest, tapButton } from './support/native-driver';

const billingModule = nativeModules.EvenwaterBilling;

async function launchWithPro() {
  await launchWithTub();
  await tapButton('Settings');
  await tapButton('Buy for €17.99');
  await tapButton('Back');
}

async function emitPurchases(purchases) {
  billingModule.purchases = purchases;
  billingModule.emit();
  await advanceTime();
}

test('advice is requested with the token of the store', async () => {
  global.fetch = jest.fn(async () => ({
    ok: true,
    json: async () => ({ advice: 'Fixed advice.' }),
  }));
  await launchWithPro();
  await takeTest('pH 8.0');
  await tapButton('Agree and continue');
  await advanceTime();
  expect(screen.getByText('Fixed advice.')).toBeOnTheScreen();
  expect(fetch.mock.lastCall[1].headers).toMatchObject({
    Authorization: 'Bearer store-token',
    'X-Store': Platform.select({ ios: 'apple', android: 'google' }),
  });
});

test('Trends renders a chart and its text alternative', async () => {
  await launchWithPro();
  await saveTest('pH 8.0');
  await tapButton('Trends');
  fireEvent(screen.getByLabelText(/^pH chart/), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  expect(screen.getByText('One reading: 8.0 on Mar 1.')).toBeOnTheScreen();
});

test('a purchase that is approved or shared outside the app unlocks Pro', async () => {
  await launchWithTub();
  await tapButton('Settings');
  await emitPurchases([Platform.select({ ios: APPLE_TRANSACTION, android: PLAY_PURCHASE })]);
  expect(screen.getByText('You own Pro for life.')).toBeOnTheScreen();
});

test('a refund locks Pro', async () => {
  await launchWithPro();
  await emitPurchases([]);
  expect(screen.getByText('Part of Evenwater Pro')).toBeOnTheScreen();
});

test('family sharing is promised only on iOS', async () => {
  await launchWithTub();
  await tapButton('Settings');
  expect(screen.queryAllByText(/family/)).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});
