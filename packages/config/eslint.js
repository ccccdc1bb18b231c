import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', '**/testing/**', 'e2e/**'];

// These barrels add megabytes to the phone bundle.
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the individual module.',
}));

const SERVICE_MESSAGE = 'Only src/services may use the network, storage and device APIs.';
const DEVICE_IMPORTS = [
  '@react-native-async-storage/async-storage',
  'axios',
  'expo-calendar/legacy',
  'expo-clipboard',
  'expo-file-system',
  'expo-intent-launcher',
  'expo-linking',
  'expo-location',
  'expo-network',
  'expo-sharing',
  'react-native-maps',
  'react-native-webview',
].map((name) => ({ name, message: SERVICE_MESSAGE }));

export const eslintConfig = [
  { ignores: ['**/dist', '**/.data', '**/.expo', '**/.turbo', '**/test-results'] },
  javascript.configs.recommended,
  ...typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-extraneous-class': [
        'error',
        { allowEmpty: true, allowWithDecorator: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/{mobile,desk}/**/*.{ts,tsx}', 'dev/browser/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/shared/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'Segmenter', 'ListFormat', 'RelativeTimeFormat'].map(
          (property) => ({ property, message: 'Hermes does not implement it.' }),
        ),
        { property: 'isRTL', message: 'Use useLocale(): the language switches without a reload.' },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'localStorage', 'navigator'].map((name) => ({
          name,
          message: SERVICE_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...BARREL_IMPORTS,
            ...DEVICE_IMPORTS,
            { name: 'react-native', importNames: ['Linking', 'Share'], message: SERVICE_MESSAGE },
          ],
        },
      ],
    },
  },
  {
    // Metro and Jest load CommonJS, and jest.mock factories are hoisted above imports.
    files: [...TEST_FILES, '**/*.cjs', '**/{metro,jest}.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
];
