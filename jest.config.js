const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES =
  'firebase|@firebase|@reduxjs|immer|react-redux|@shopify/flash-list|@sentry';
const modulePathIgnorePatterns = ['/\\.cache/', '/functions/lib/'];

function defineNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    moduleNameMapper: iosPreset.moduleNameMapper,
    modulePathIgnorePatterns,
    transform: {
      [SOURCE_PATTERN]: [
        'babel-jest',
        {
          configFile: false,
          presets: [['@babel/preset-typescript', { allowDeclareFields: true }]],
          plugins: [
            '@babel/plugin-transform-export-namespace-from',
            '@babel/plugin-transform-modules-commonjs',
          ],
        },
      ],
    },
  };
}

function defineNativeProject(displayName, { watchPlugins, ...preset }, directories) {
  const [allowListPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName,
    testEnvironment: '<rootDir>/tests/support/NativeEnvironment.js',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/sync/'],
    modulePathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNative.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: [
      allowListPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    defineNodeProject('unit', ['core', 'content', 'src/sync']),
    // These need the backend that `npm test` or `npm run backend` starts, and so does tests/acceptance.
    {
      ...defineNodeProject('server', ['functions', 'scripts', 'tests/rules', 'tests/integration']),
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupServer.ts'],
    },
    defineNativeProject('ios', iosPreset, ['src', 'tests/acceptance']),
    defineNativeProject('android', androidPreset, ['src/services', 'tests/acceptance']),
  ],
};
