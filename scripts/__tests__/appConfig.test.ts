import { execFileSync } from 'node:child_process';

const PROJECT_ID = '00000000-0000-4000-8000-000000000000';

let config;

// Introspection runs the config plugins as `expo prebuild` does, without writing the native projects.
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EAS_PROJECT_ID: PROJECT_ID };
  const commandArguments = ['expo', 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync('npx', commandArguments, { env, stdio: 'pipe' }));
});

it('takes the EAS project id from the environment', () => {
  expect(config.extra.eas.projectId).toBe(PROJECT_ID);
});

it('adopts the iOS scene life cycle', () => {
  expect(JSON.stringify(config.ios.infoPlist.UIApplicationSceneManifest)).toContain(
    'ExpoAppSceneDelegate',
  );
});

it('explains Face ID in the app’s own words', () => {
  expect(config.ios.infoPlist.NSFaceIDUsageDescription).toBe(
    'Midpath uses Face ID to unlock the app.',
  );
});

it('keeps the encrypted database out of Android backups and phone-to-phone transfers', () => {
  const [application] = config._internal.modResults.android.manifest.manifest.application;

  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

it.each(['apple', 'android'])('links the boot clock module on %s', (platform) => {
  const commandArguments = [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ];

  expect(execFileSync('npx', commandArguments, { encoding: 'utf8' })).toContain('BootClockModule');
});
