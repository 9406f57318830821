import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Evenwater',
  slug: 'evenwater',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;
