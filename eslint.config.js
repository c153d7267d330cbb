const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const LEAF_FEATURES = ['traffic', 'places', 'settings'];

const DEVICE_LIBRARIES = {
  group: [
    '@expo/ui',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-crypto',
    'expo-localization',
    'expo-location',
    'expo-notifications',
    'expo-task-manager',
    'expo-widgets',
    'react-native-maps',
  ],
  message: 'Only src/phone talks to the device. Use the services handed in.',
};

const FRAMEWORKS = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'zustand', 'i18next', '@tanstack/*'],
  message: 'Domain rules are plain functions.',
};

const MISSING_FROM_HERMES = [
  ...[
    'RelativeTimeFormat',
    'DurationFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
];

const IMPORT_DIRECTIONS = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
  { target: './src/core', from: './src', except: ['./core'] },
  { target: './src/shared', from: './src', except: ['./core', './shared'] },
  { target: './src/phone', from: './src', except: ['./core', './phone'] },
  { target: './src/features', from: ['./src/app', './src/setup'] },
  { target: ['./src/app', './src/features', './src/setup', './dev'], from: './src/phone' },
  { target: './src/features/upcoming', from: './src/features/trip' },
  ...LEAF_FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
];

module.exports = defineConfig([
  { ignores: ['ios', '**/dist', '**/.expo', 'coverage', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'test/tsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }] },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/phone/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(left|right|(margin|padding|border).*(Left|Right).*)$/]',
          message: 'Use start and end, so that the layout flips in Arabic and Hebrew.',
        },
      ],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES, FRAMEWORKS] }] },
  },
]);
