const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SHIPPED = ['index.ts', 'App.tsx', '{src,domain,functions,admin}/**'];

/** An import of one of our own folders, by alias or by a relative path. */
const ours = (folders, message) => ({ regex: `^(@/|(\\.\\.?/)+)(${folders})(/|$)`, message });
/** The same, from outside that folder's parent, so a sibling file may share its name. */
const layer = (folders, message) => ({ regex: `^(@/|(\\.\\./)+)(${folders})(/|$)`, message });

const TOOLING = ours('dev|test|bench', 'What ships imports no stand-in, test or benchmark.');
const SERVER = {
  regex: '^firebase-(admin|functions)|^node:|/(functions/src|admin)/',
  message: 'The app imports no server code.',
};
const APP = { regex: '^@/|^(\\.\\./)+src/', message: 'Share code with the app through domain/.' };
const BACKEND_ACCESS = {
  regex: '^(@/|(\\.\\./)+)?firebase(/|$)|async-storage',
  message: 'Only services/ and firebase/ touch Firebase or device storage.',
  allowTypeImports: true,
};
const ONE_WAY = 'Imports run one way: screens and components → stores → services → firebase.';
// A store may ask for a screen through rootNavigation, which imports none.
const VIEWS = 'screens|components|navigation(?!/rootNavigation)';

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
});

module.exports = defineConfig([
  globalIgnores(['**/{dist,lib,.expo,.cache,.data,test-results}/']),
  expo,
  {
    // TypeScript checks these, and they would parse every imported package again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from the dev entry instead.' },
      ],
    },
  },
  { files: ['{src,domain,functions}/**'], rules: { 'no-console': 'error' } },

  forbid(SHIPPED),
  forbid(['{functions,admin}/**'], APP),
  forbid(['domain/**'], APP, {
    regex: '^(@?react|@?expo|@?firebase|zustand|node:)|/(functions/src|admin)/',
    message: 'domain/ is pure: it imports no React, Firebase or Node.',
  }),
  forbid(['src/**'], SERVER, BACKEND_ACCESS),
  forbid(['src/{screens,components,navigation}/**'], SERVER, BACKEND_ACCESS, {
    ...layer('services', ONE_WAY),
    allowTypeImports: true,
  }),
  forbid(['src/store/**'], SERVER, BACKEND_ACCESS, layer(VIEWS, ONE_WAY)),
  forbid(['src/services/**'], SERVER, layer(`${VIEWS}|store`, ONE_WAY)),
  forbid(['src/firebase/**'], SERVER, layer(`${VIEWS}|store|services`, ONE_WAY)),

  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['test/**'],
    languageOptions: { globals: { jest: 'readonly' } },
    // Playwright reads a fixture's needs from its first parameter, even when it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
