const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer imports only from the layers after it.
const layers = ['navigation', 'screens', 'components', 'shared', 'stores', 'services', 'core'];
const upwardImports = layers.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./App.tsx', './tools', ...layers.slice(0, index).map(above => `./src/${above}`)],
  message: `Imports only point down: ${layers.join(' > ')}.`,
}));
const toolsBeyondCore = {
  target: './tools',
  from: './src',
  except: ['./core'],
  message: 'Tools run src/core alone.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'public/pack', '.cache', '.expo', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...upwardImports, toolsBeyondCore] }],
      // The type check covers these three, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.tsx', 'src/**/*.{ts,tsx}', 'tools/**/*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import icons singly, as lucide-react-native/icons/map: the index adds 2.6 MB.',
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@react|node:)', message: 'src/core is plain TypeScript.' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'tools/**', '__tests__/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  // Jest's mock factories cannot use imports.
  { files: ['__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
