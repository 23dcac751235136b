const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING_FILES = ['dev/**', 'e2e/**', '*.config.{js,ts}'];

/** Each production directory and the other directories that it may import. */
const ALLOWED_IMPORTS = {
  bootstrap: ['app', 'components', 'hooks', 'widgets', 'lib', 'services', 'types', 'constants'],
  app: ['components', 'hooks', 'lib', 'services', 'types', 'constants'],
  components: ['hooks', 'lib', 'services', 'types', 'constants'],
  hooks: ['lib', 'services', 'types', 'constants'],
  widgets: ['lib', 'types', 'constants'],
  services: ['widgets', 'lib', 'types', 'constants'],
  lib: ['services', 'types', 'constants'],
  constants: ['types'],
  types: ['constants'],
};

const LAYER_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS)
    .map(([directory, allowedDirectories]) => ({
      target: directory,
      from: Object.keys(ALLOWED_IMPORTS).filter(
        (other) => other !== directory && !allowedDirectories.includes(other),
      ),
      message: `${directory}/ may import only: ${allowedDirectories.join(', ')}.`,
    }))
    .filter((zone) => zone.from.length > 0),
  {
    target: ['index.ts', ...Object.keys(ALLOWED_IMPORTS)],
    from: ['dev', 'e2e'],
    message: 'Production code must not import dev/ or e2e/.',
  },
];

const ROOT_IMPORT_BANS = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import by subpath: the root import bundles the whole package.',
  allowTypeImports: true,
}));

const FONT_ROOT_IMPORT_BAN = {
  regex: '^@expo-google-fonts/[^/]+$',
  message: 'Import by subpath: the root import bundles every weight.',
};

const HERMES_MESSAGE = 'Hermes does not implement this.';

const HERMES_PROPERTY_BANS = [
  { property: 'toSorted' },
  { property: 'toReversed' },
  { property: 'toSpliced' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'globalThis', property: 'crypto' },
].map((ban) => ({ ...ban, message: HERMES_MESSAGE }));

const PRODUCTION_GLOBAL_BANS = [
  { name: 'crypto', message: `${HERMES_MESSAGE} Use expo-crypto.` },
  { name: 'Iterator', message: HERMES_MESSAGE },
  { name: '__DEV__', message: 'Inject the difference through registerApp(services).' },
];

const PRODUCTION_SYNTAX_BANS = [
  {
    // `Object.keys()`, `Object.values()` and `Object.entries()` take an argument and return arrays.
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'Inject the difference through registerApp(services).',
  },
  {
    selector: 'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    message: 'Inject the difference through registerApp(services).',
  },
];

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';
const COLOR_LITERAL_BAN = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a color token from constants/.',
};

const DOMAIN_MESSAGE = 'lib/domain is pure: pass the value in as a parameter.';

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/', 'e2e/output/', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      // These rules parse every imported module, and tsc reports the same errors.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'no-restricted-globals': ['error', ...PRODUCTION_GLOBAL_BANS],
      'no-restricted-imports': [
        'error',
        { paths: ROOT_IMPORT_BANS, patterns: [FONT_ROOT_IMPORT_BAN] },
      ],
      'no-restricted-properties': ['error', ...HERMES_PROPERTY_BANS],
      'no-restricted-syntax': ['error', ...PRODUCTION_SYNTAX_BANS],
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...PRODUCTION_SYNTAX_BANS, COLOR_LITERAL_BAN] },
  },
  {
    files: ['lib/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...PRODUCTION_GLOBAL_BANS,
        ...['console', 'fetch', 'performance', 'process', 'setInterval', 'setTimeout'].map(
          (name) => ({ name, message: DOMAIN_MESSAGE }),
        ),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ROOT_IMPORT_BANS,
          patterns: [
            {
              regex:
                '^(node:|@?react|@?expo|@tanstack/|axios$|zustand|@/services/|(@/lib|\\.\\.)/(\\.\\./)*(api|auth|storage)/)',
              message: 'lib/domain must not import React, React Native or I/O modules.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_PROPERTY_BANS,
        { object: 'Date', property: 'now', message: DOMAIN_MESSAGE },
        { object: 'Math', property: 'random', message: DOMAIN_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        ...PRODUCTION_SYNTAX_BANS,
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: DOMAIN_MESSAGE,
        },
      ],
    },
  },
]);
