import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.yuato.journal';
const LANGUAGES = ['en', 'ja', 'zh-Hans', 'zh-Hant', 'ko', 'es'];
const STORE_BUILD_VARIABLES = [
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'EXPO_PUBLIC_PLACE_SEARCH_URL',
];

/** Returns undefined for a variable that is unset or blank, as in a copy of .env.example. */
function readVariable(name: string): string | undefined {
  const { env } = process;
  return env[name]?.trim() || undefined;
}

function assertStoreBuildVariables(): void {
  const missingNames = STORE_BUILD_VARIABLES.filter((name) => readVariable(name) === undefined);
  if (missingNames.length > 0) {
    throw new Error(`STORE_BUILD is set, but these variables are not: ${missingNames.join(', ')}`);
  }
}

export default function createConfig(): ExpoConfig {
  if (readVariable('STORE_BUILD') !== undefined) assertStoreBuildVariables();
  const iosGoogleMapsApiKey = readVariable('GOOGLE_MAPS_IOS_API_KEY');
  const androidGoogleMapsApiKey = readVariable('GOOGLE_MAPS_ANDROID_API_KEY');

  return {
    name: 'Yuato',
    slug: 'yuato',
    scheme: 'yuato',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APPLICATION_ID },
    android: { package: APPLICATION_ID, allowBackup: false },
    plugins: [
      'expo-router',
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: {
      hasMapKey: {
        ios: iosGoogleMapsApiKey !== undefined,
        android: androidGoogleMapsApiKey !== undefined,
      },
    },
  };
}
