const { version } = require('./package.json');

const IDENTIFIER = 'app.tidyfinch';
const PAGE = { light: '#F2F5F1', dark: '#0D1210' };
const ACCENT = '#44705F';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tidyfinch',
  slug: 'tidyfinch',
  description: 'Chores, praise and rewards for the whole family.',
  version,
  scheme: 'tidyfinch',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#DDEDE2' },
    // Expo's template and libraries ask for these; the app uses none of them.
    blockedPermissions: [
      'com.google.android.gms.permission.AD_ID',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash.png', backgroundColor: PAGE.dark },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es', 'nl'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true },
  extra: {
    firebase: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      region: process.env.EXPO_PUBLIC_FIREBASE_REGION,
    },
  },
};
