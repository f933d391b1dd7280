const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each folder, and the other folders that it may import. */
const LAYERS = {
  app: ['components', 'stores', 'services', 'types'],
  components: ['services', 'types'],
  stores: ['services', 'database', 'types'],
  services: ['types'],
  database: ['types'],
  types: [],
  server: ['types'],
  modules: [],
  dev: ['app', 'components', 'stores', 'services', 'database', 'types', 'server'],
};
const FOLDERS = [...Object.keys(LAYERS), 'test'];

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./${layer}`,
    from: FOLDERS.filter((name) => name !== layer && !allowed.includes(name)).map(
      (name) => `./${name}`,
    ),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  { target: './components', from: './services/navigation.ts', message: 'Take a callback prop.' },
  { target: ['./index.tsx', './root.tsx'], from: ['./dev', './test', './server'] },
  {
    target: ['./app', './components', './stores', './root.tsx'],
    from: './services/device',
    message: 'An entry point hands the device services in.',
  },
];

const banImports = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from dev/ instead.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['components/**'],
    rules: banImports('^(expo-router|zustand)', 'Components take props and call callbacks.'),
  },
  {
    files: ['services/dosing/*.ts'],
    rules: banImports(
      '^(?!\\./|\\.\\./\\.\\./types/|decimal\\.js$)',
      'The engine imports only types and decimal.js.',
    ),
  },
  {
    files: ['services/dosing/*/*.ts'],
    rules: banImports(
      '^(?!\\./|\\.\\./\\w|(\\.\\./){3}types/|decimal\\.js$)',
      'The engine imports only types and decimal.js.',
    ),
  },
]);
