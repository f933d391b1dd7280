import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Services } from '../../types/services';

/** The services that every entry point shares, because they need no stand-in. */
export function getRuntimeServices(): Pick<Services, 'locale' | 'appVersion' | 'createId'> {
  const [{ decimalSeparator, measurementSystem, regionCode }] = getLocales();
  const usesUsUnits = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return {
    locale: {
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
      units: usesUsUnits ? 'us' : 'metric',
    },
    appVersion: Constants.expoConfig?.version ?? '',
    createId: randomUUID,
  };
}
