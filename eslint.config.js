const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'src/app',
  'src/components/screens',
  'src/components/drawing',
  'src/components/ui',
  'src/hooks',
  'src/stores',
  'src/platform',
  'src/lib',
  'src/content',
  'src/constants',
];

const RESTRICTED_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `${layer} may import only from lower layers.`,
  })),
  {
    target: ['src/components/drawing', 'src/components/ui'],
    from: ['src/stores', 'src/hooks/useStores.ts'],
    message: 'Only screens read stores.',
  },
  {
    target: 'src/components/ui',
    from: 'src/lib',
    except: ['./text'],
    message: 'UI primitives know no geometry.',
  },
  {
    target: 'src',
    from: ['dev', 'test', 'e2e', 'scripts'],
    message: 'Development code must stay out of the production bundle.',
  },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'randomUUID' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/lib/**', 'src/constants/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'This layer is pure TypeScript that Node can load.',
            },
          ],
        },
      ],
    },
  },
]);
