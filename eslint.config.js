const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  { ignores: ['dist', 'build', '.expo', 'test-results'] },
  expo,
  {
    files: ['src/**', 'App.tsx'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src/api', from: ['./src/state', './src/screens'] },
            { target: './src/state', from: './src/screens' },
            { target: './src/api/petroleum', from: '.', except: ['./src/api/petroleum'] },
            {
              target: ['./src/screens', './src/state', './src/api/*.ts', './src/api/reports'],
              from: './src/api/device',
              message: 'Only App.tsx imports the device; everything else is handed its services.',
            },
            {
              target: ['./src/screens', './src/state', './src/api/*.ts', './src/api/reports'],
              from: './src/api/petroleum',
              except: ['./index.ts'],
            },
          ],
        },
      ],
      // Hermes lacks these, and neither tsc nor Jest would say so.
      'no-restricted-globals': ['error', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property })),
      ],
    },
  },
  {
    files: ['src/api/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-redux', '@reduxjs/toolkit'] },
  },
  {
    files: ['tests/**', 'scripts/**', 'bench/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, print: 'readonly' } },
  },
]);
