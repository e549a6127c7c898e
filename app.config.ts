import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const APPLICATION_ID = 'app.midpath';
const LIGHT_BACKGROUND = '#E6EAEE';
const DARK_BACKGROUND = '#141719';
const FACE_ID_PERMISSION = 'Midpath uses Face ID to unlock the app.';

/** Android's AsyncStorage holds 6 MB by default, which is about two years of cards. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== key,
    );
    return {
      ...gradleConfig,
      modResults: [...otherItems, { type: 'property', key, value: '1024' }],
    };
  });
}

export default withLargerAsyncStorage({
  name: 'Midpath',
  slug: 'midpath',
  scheme: 'midpath',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // The EAS CLI cannot write the id into this file. Its build servers set the second variable.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || process.env.EAS_BUILD_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A restored backup would hold ciphertext without the keystore key that opens it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    // Once the user allows it, expo-notifications sets exact alarms.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and libraries declare these, and the app uses none of them.
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture throws at launch on Android 14 without it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // An app built with Xcode 27 fails at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // From Android 12, `allowBackup` does not stop a phone-to-phone transfer. This plugin's rules do.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#C2460A' }],
    '@react-native-community/datetimepicker',
    '@sentry/react-native/expo',
    './src/services/backend/withoutUrlCache.ts',
  ],
});
