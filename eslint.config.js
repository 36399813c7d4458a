const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const PURE_LAYERS = ['operations', 'templates', 'i18n', 'domain'];
const UI_SUPPORT = ['context', 'theme'];

/** The directories that each directory may import from. */
const ALLOWED_IMPORTS = {
  app: ['components', 'domain'],
  components: ['hooks', 'store', ...UI_SUPPORT, ...PURE_LAYERS],
  hooks: ['store', ...UI_SUPPORT, ...PURE_LAYERS],
  store: [...UI_SUPPORT, ...PURE_LAYERS],
  context: ['theme', ...PURE_LAYERS],
  operations: ['templates', 'i18n', 'domain'],
  templates: ['i18n', 'domain', 'theme'],
  i18n: ['domain'],
  domain: [],
  theme: ['domain'],
  db: ['operations', 'domain'],
  platform: ['db', 'operations', 'domain', ...UI_SUPPORT],
};
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: directory,
  from: ALL_DIRECTORIES.filter((other) => other !== directory && !allowedDirectories.includes(other)),
}));

const HERMES_MESSAGE = 'Hermes lacks this API or runs it slowly.';
const hermesRestrictions = [
  ...[
    'toSorted',
    'formatToParts',
    'localeCompare',
    'toLocaleString',
    'toLocaleDateString',
    'toLocaleTimeString',
  ].map((property) => ({ property })),
  ...['PluralRules', 'DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'crypto', property: 'randomUUID' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'drizzle', 'android', 'ios', 'test-results', '**/expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          // Because of dev/package.json, packages imported there would count as internal.
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '[a-z]*{,/**}', group: 'external' },
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': ['error', ...hermesRestrictions],
    },
  },
  {
    files: PURE_LAYERS.map((directory) => `${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }] },
  },
]);
