const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', '**/testing/**'];
const TEXT_PROPS = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'cancelLabel',
  'confirmLabel',
  'hint',
  'label',
  'message',
  'placeholder',
  'subtitle',
  'title',
];

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'server', 'build', 'coverage', '**/*.d.ts'] },
  expoConfig,
  {
    rules: {
      // Both rules parse React Native's Flow source, which ESLint cannot read.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./src', './index.js'], from: './dev' }] },
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal[value=/\\w/]`,
          message: 'Interface text must come from t().',
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', 'scripts/**', 'e2e/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  // The asset generator has its own package.json, which npm ci does not install.
  { files: ['scripts/assets/**'], rules: { 'import/no-unresolved': 'off' } },
  // Playwright's `use` fixture callback is not React's `use` hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
