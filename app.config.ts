import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.offcuff.app';
const NAVY = '#17324D';

const config: ExpoConfig = {
  name: 'Offcuff',
  slug: 'offcuff',
  scheme: 'offcuff',
  version: '0.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
    // A backup would restore the data of a deleted account.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
  },
  plugins: [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic', enableSceneSupport: true } }],
    [
      'expo-audio',
      {
        microphonePermission: 'Offcuff listens only while you speak, to give you tips.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#0B1724' },
      },
    ],
    './plugins/withStorageCapacity',
  ],
  experiments: { reactCompiler: true },
};

export default config;
