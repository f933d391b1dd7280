import type { ConfigContext } from 'expo/config';

/** Stops a store build that would ship without a backend. `app.json` holds the configuration. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_ADVICE_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_ADVICE_URL must be set to the https URL of the advice backend.');
  }
  return config;
}
