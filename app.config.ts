import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Evenwater',
  slug: 'evenwater',
  version: '1.0.0',
  scheme: 'evenwater',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.evenwater', supportsTablet: true },
  android: { package: 'app.evenwater' },
  plugins: ['expo-router'],
};

export default config;
