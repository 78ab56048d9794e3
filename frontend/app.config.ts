import type { ExpoConfig } from 'expo/config';

const APP_ID = 'school.setka.app';
const NAVY = '#12294F';

// The app refuses a plain-HTTP server at start-up too. Checking here fails the build instead of the release.
if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('A release build needs EXPO_PUBLIC_API_URL set to an https:// URL');
}

const config: ExpoConfig = {
  name: 'Setka',
  slug: 'setka',
  scheme: 'setka',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ru: './assets/locales/ru.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP reaches only the local network, where a development build finds its server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // The cache holds the member's personal data, which must not reach a cloud backup.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: NAVY }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY, defaultChannel: 'default' }],
    ['expo-localization', { supportedLocales: ['en', 'ru'], supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      { calendarPermission: 'Setka adds the sessions you choose to your calendar.', remindersPermission: false },
    ],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
