import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Billing } from '../../types/services';
import { createAppStoreBilling } from './app-store-billing';
import { createPlayBilling } from './play-billing';

const MODULE_NAME = 'EvenwaterBilling';

export const createDeviceBilling = (): Billing =>
  Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule(MODULE_NAME))
    : createPlayBilling(requireNativeModule(MODULE_NAME));
