const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'tests/**', 'e2e/**'];

const screens = (...features) => features.map((feature) => `components/screens/${feature}`);
const toykit = (...parts) => parts.map((part) => `toykit/${part}`);

// A folder may import only from the rows under its own, so no two can import each other.
const ROWS = [
  ['app'],
  ['navigation'],
  screens('setup', 'shelf', 'picker', 'rest', 'gate', 'grownups', 'selection'),
  screens('profiles', 'toy', 'language', 'sound', 'playtime', 'plans', 'about'),
  screens('shared'),
  ['toys'],
  toykit('host'),
  toykit('world'),
  toykit('pieces'),
  toykit('motion'),
  toykit('stage'),
  toykit('speech', 'memory'),
  ['components/common'],
  ['touch'],
  ['hooks'],
  ['store'],
  ['billing', 'audio', 'i18n'],
  ['rules'],
  ['constants', 'utils'],
];
const FOR_CHILDREN = /^(toys|toykit|touch)/;

function importRules(folder, row) {
  const isToy = folder === 'toys';
  const below = ROWS.slice(row + 1)
    .flat()
    .filter((other) => !(FOR_CHILDREN.test(folder) && ['store', 'billing'].includes(other)));
  const allowed = [...below, ...(isToy ? [] : [folder]), 'assets'];
  const patterns = [
    { regex: `^@/(?!(${allowed.join('|')})/)`, message: 'Imports point one way.' },
    { regex: '^\\.\\./', message: 'Leave a folder by an @/ import.' },
    EXPO_AV,
    ...(FOR_CHILDREN.test(folder) ? [CHILD_PRESSABLE] : []),
  ];
  return {
    files: [`src/${folder}/**`],
    ignores: [...TESTS, 'src/audio/player.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const EXPO_AV = { group: ['expo-av'], message: 'Only src/audio/player.ts touches expo-av.' };
const CHILD_PRESSABLE = {
  group: ['react-native'],
  importNames: ['Pressable', 'TouchableOpacity', 'Button'],
  message: 'A resting palm silences these. Use the touch surface.',
};
const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { property: 'toSorted' },
  { property: 'groupBy' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/out', '**/.expo', 'ios', 'android', '**/.venv', 'playwright-report'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['*.js', 'tools/**', 'plugins/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['src/**/*.{ts,tsx}', 'tools/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  ...ROWS.flatMap((folders, row) => folders.map((folder) => importRules(folder, row))),
]);
