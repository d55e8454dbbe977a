const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'tests/**', 'e2e/**'];
const BASE = ['touch', 'ui', 'audio', 'i18n'];

// Imports point one way: each folder of src may use only the folders listed for it.
const MAY_IMPORT = {
  screens: ['toys', 'toykit', ...BASE, 'state', 'billing', 'rules'],
  toys: ['toykit', ...BASE, 'rules'],
  toykit: [...BASE, 'rules'],
  ...Object.fromEntries(BASE.map((folder) => [folder, [...BASE, 'rules']])),
  state: ['billing', 'rules'],
  billing: ['rules'],
  rules: [],
};

function importRules(folder, extraPatterns = []) {
  const allowed = [...MAY_IMPORT[folder], ...(folder === 'toys' ? [] : [folder]), 'assets'];
  const patterns = [
    { regex: `^@/(?!(${allowed.join('|')})/)`, message: 'Imports point one way.' },
    { regex: '^\\.\\./', message: 'Leave a folder by an @/ import.' },
    ...extraPatterns,
  ];
  return { 'no-restricted-imports': ['error', { patterns }] };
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
  { ignores: ['**/dist', 'out', '**/.expo', 'ios', 'android', '**/.venv', 'playwright-report'] },
  expoConfig,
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
  ...Object.keys(MAY_IMPORT).map((folder) => ({
    files: [`src/${folder}/**`],
    ignores: [...TESTS, 'src/audio/player.ts'],
    rules: importRules(
      folder,
      ['toys', 'toykit', 'touch'].includes(folder) ? [EXPO_AV, CHILD_PRESSABLE] : [EXPO_AV],
    ),
  })),
]);
