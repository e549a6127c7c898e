import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'tests/**'];

const DEV_IMPORTS = {
  regex: '^(@dev/|@tests/|(\\.{1,2}/)+(dev|tests)/)',
  message: 'Production code must not import dev/ or tests/.',
};
const NAVIGATION_IMPORTS = {
  regex: '^(@/|(\\.\\./)+)navigation',
  message: 'Only App.tsx imports src/navigation.',
};
const FEATURE_IMPORTS = {
  regex: '^(@/|(\\.\\./)+)features',
  message: 'Shared layers must not import a feature.',
};
const FEATURE_INTERNAL_IMPORTS = {
  regex: '^(@/features/[^/]+/|\\.\\./\\.\\./)',
  message: "Import another feature through its index: '@/features/<name>'.",
};
// In a feature's top directory, any `../` leaves the feature.
const PARENT_IMPORTS = { regex: '^\\.\\./', message: FEATURE_INTERNAL_IMPORTS.message };
const COMPONENT_IMPORTS = {
  regex: '^(@/|(\\.\\./)+)components',
  message: 'src/components may import this layer, so this layer must not import src/components.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|firebase|@firebase|@/)',
  message: 'core must not import React, Expo, Firebase or the app.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  {
    ignores: [
      '**/lib/',
      '**/.expo/',
      '.cache/',
      'dev/.cache/',
      'dist/',
      'screenshots/',
      'test-results/',
    ],
  },
  eslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'content/**', 'core/src/*/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration[exportKind="value"]',
          message: 'List the exports by name: `export *` evaluates its module at once.',
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  restrictImports(['index.ts', 'src/**', 'functions/src/**', 'content/**'], []),
  restrictImports(['src/App.tsx', 'src/navigation/**'], [FEATURE_INTERNAL_IMPORTS]),
  restrictImports(['src/features/**'], [NAVIGATION_IMPORTS, FEATURE_INTERNAL_IMPORTS]),
  restrictImports(
    ['src/features/*/*'],
    [NAVIGATION_IMPORTS, FEATURE_INTERNAL_IMPORTS, PARENT_IMPORTS],
  ),
  restrictImports(['src/{components,services}/**'], [NAVIGATION_IMPORTS, FEATURE_IMPORTS]),
  restrictImports(
    ['src/{hooks,i18n,pdf,store,sync,theme}/**'],
    [NAVIGATION_IMPORTS, FEATURE_IMPORTS, COMPONENT_IMPORTS],
  ),
  restrictImports(['core/**'], [FRAMEWORK_IMPORTS]),
);
