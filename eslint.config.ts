import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import lingui from 'eslint-plugin-lingui';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { importBoundaries } from './scripts/lint/boundaries.ts';
import { hermesRules } from './scripts/lint/hermes.ts';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const NOT_PROSE = [
  /^(?![A-Z])\S+$/, // a key, a route or a style
  /^[A-Z0-9_-]+$/, // a constant
  /^M-?[\d.]/, // an SVG path
  /\b(rgba?|hsla?|var|calc|url|rotate|translate)\(|\dpx\b|\[(role|aria)/, // CSS
  /^\s*(SELECT|INSERT|UPDATE|DELETE|CREATE|DROP|PRAGMA|BEGIN) /, // SQL
  /^\W*(Messenger Sales CRM|Bearer )$/,
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    'data',
    'demo-data',
    'apps/app/{ios,android}',
  ]),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },

  {
    files: ['apps/app/**/*.{ts,tsx}'],
    extends: [expo],
    rules: {
      // TypeScript checks these already, and they parse every imported package to do it.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/array-type': 'off',
    },
  },

  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: Object.fromEntries(
        ['__dirname', 'console', 'module', 'process', 'require', 'URL'].map((name) => [
          name,
          false,
        ]),
      ),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 350],
      'no-warning-comments': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', '{scripts,bench}/**/*.ts'],
    ignores: TESTS,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true, ignoreVoidReturningFunctions: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      // The alternative that this rule suggests, Intl.Segmenter, is missing on phones.
      '@typescript-eslint/no-misused-spread': ['error', { allow: ['string'] }],
      // Fastify tells its plugins and hooks apart by whether they return a promise.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      // A wrong guess fails the test, which is what a test is for.
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Playwright and Vitest read a fixture's dependencies from its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },

  importBoundaries(TESTS),
  {
    files: ['{packages/*,apps/app}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: hermesRules,
  },

  {
    files: ['apps/app/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [lingui.configs['flat/recommended']],
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          ignore: NOT_PROSE.map((pattern) => pattern.source),
          // A constant in capitals holds proper names, or a sentence marked for extraction.
          ignoreNames: ['fontFamily', 'rel', 'error', { regex: { pattern: '^[A-Z_]+$' } }],
          ignoreFunctions: [
            'Error',
            'console.*',
            'matchMedia',
            '*.matches',
            '*.querySelector*',
            'arrowKeyFocus',
            'FontFace',
            '*.includes',
          ],
          useTsTypes: true,
        },
      ],
    },
  },
);
