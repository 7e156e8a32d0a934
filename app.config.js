import manifest from './package.json' with { type: 'json' };
import { palettes } from './src/theme/palettes.js';

const APP_ID = 'app.iterand';
const SPLASH = './assets/splash-icon.png';

export default {
  name: 'Iterand',
  slug: 'iterand',
  description: manifest.description,
  version: manifest.version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: palettes.light.accent,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palettes.light.accent,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: SPLASH,
        imageWidth: 180,
        backgroundColor: palettes.light.page,
        dark: { image: SPLASH, backgroundColor: palettes.dark.page },
      },
    ],
    ['./plugins/withStorageSize.cjs', { megabytes: 1024 }],
    './plugins/withOfflineRelease.cjs',
  ],
};
