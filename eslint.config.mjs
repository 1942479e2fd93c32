import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const folders = (...names) => ({ regex: `^\\.{1,2}/(.*/)?(${names.join('|')})(/|$)` });
const packages = (...names) => ({ regex: `^(${names.join('|')})(/|$)` });
const serverOnly = packages('node:.*', 'firebase-admin', 'firebase-functions');
const firebase = packages('firebase');
const dataAndScreens = [firebase, packages('react-redux'), folders('navigation', 'screens', 'store', 'api')];
// An area's components may read the store, so common/ would reach it through them.
const siblingFolders = { regex: '^\\.\\./[^.]' };

/** Imports run one way: navigation → screens → components → store → api → domain, and functions → domain. */
const layer = (files, ...forbidden) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [folders('dev', '__tests__', 'bench', 'scripts'), ...forbidden].map((pattern) => ({
          ...pattern,
          caseSensitive: true,
          message: 'See the layers in docs/architecture.md.',
        })),
      },
    ],
  },
});
const appLayer = (files, ...forbidden) => layer(files, serverOnly, folders('functions'), ...forbidden);

export default defineConfig(
  { ignores: ['android', 'ios', 'dist', '.cache', '.expo', 'test-results'] },
  js.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['__tests__/**'],
    extends: [ts.configs.disableTypeChecked],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['App.tsx', 'src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**', 'domain/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Hermes has only part of Intl.' }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  { files: ['public/service-worker.js'], languageOptions: { globals: globals.serviceworker } },
  layer(['domain/**'], serverOnly, firebase, packages('react.*'), folders('src', 'functions')),
  layer(['functions/**'], firebase, packages('react.*'), folders('src')),
  // The page that goes ahead of the app takes its words and colours from the app.
  layer(['functions/src/site/preview.ts'], firebase, packages('react.*'), {
    regex: '/src/(?!i18n|theme|utils)',
  }),
  appLayer(['App.tsx', 'index.js', 'src/**'], firebase),
  appLayer(['src/screens/**'], firebase, folders('navigation', 'api')),
  appLayer(['src/components/**'], firebase, folders('navigation', 'screens', 'api')),
  appLayer(['src/store/**'], firebase, folders('navigation', 'screens', 'components')),
  appLayer(['src/api/**'], folders('navigation', 'screens', 'components', 'store')),
  appLayer(['src/components/common/**'], ...dataAndScreens, siblingFolders),
  appLayer(
    ['src/{assets,context,device,i18n,theme,types,utils}/**'],
    ...dataAndScreens,
    folders('components'),
  ),
);
