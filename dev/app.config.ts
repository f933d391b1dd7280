import type { ExpoConfig } from 'expo/config';
import { expo } from '../app.json';

const { name, slug, version, scheme } = expo;

const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,

  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
};

export default config;
