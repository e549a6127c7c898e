export interface AppConfig {
  firebase: { apiKey: string; projectId: string; appId: string };
  sentryDsn: string | undefined;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`environment variable ${name} must be set when the app is bundled`);
  return value;
}

/** Expo inlines a variable only where it is written out as `process.env.NAME`. */
export function readAppConfig(): AppConfig {
  return {
    firebase: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}
