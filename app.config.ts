import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.evenwater';

/** The config cannot import TypeScript modules, so these repeat values of src/theme/colors.ts. */
const COLORS = { lightBackground: '#F2F5F8', darkBackground: '#080C10', accent: '#0A66A3' };

/** Permissions that the template or a library declares for a feature that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Evenwater',
  slug: 'evenwater',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLORS.darkBackground,
    },
    // A backup cannot hold the session token, and a restored queue would replay old edits.
    allowBackup: false,
    // Without it, Android 12 and later may deliver the end of a wait late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['./plugins/withAsyncStorageSize', { sizeInMb: 128 }],
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.accent }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: COLORS.lightBackground,
        dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.darkBackground },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
