import type { ExpoConfig } from 'expo/config';
import arabicTexts from './locales/ar.json';
import englishTexts from './locales/en.json';
import { version } from './package.json';

const APP_ID = 'eg.metropassenger.raseef';
const BRAND_COLOUR = '#0F766E';

/** Only a development build may lack the address or use plain http. */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isDevelopment = process.env.NODE_ENV === 'development' || process.env.NODE_ENV === 'test';
  if (!isDevelopment && !/^https:\/\/[^\s/]+\S*$/.test(apiUrl ?? '')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${apiUrl ?? ''}"`);
  }
  return apiUrl;
}

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;

const config: ExpoConfig = {
  name: 'Raseef',
  slug: 'raseef',
  scheme: 'raseef',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { ar: arabicTexts, en: englishTexts },
  extra: { apiUrl: readApiUrl(), hasGoogleMapsKey: googleMapsKey !== undefined },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // The camera, microphone and photo texts are for the portal's upload field, which crashes without them.
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...englishTexts.ios },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The app sets its own direction, which must not depend on the phone's language.
    ['expo-localization', { supportsRTL: false, supportedLocales: ['ar', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOUR },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-calendar', { remindersPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    './plugins/with-private-storage.ts',
  ],
};

export default config;
