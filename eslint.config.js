const eslint = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.*', 'test/**'];

const SHIPPED_DIRECTORIES = [
  'libs/domain',
  'libs/api-client',
  'libs/mobile/services',
  'libs/mobile/ui',
  'libs/mobile/features',
  'libs/mobile/screens',
  'apps/mobile',
];

/** npm hoists every package to the root, so an undeclared import would resolve without this rule. */
function createImportBoundary(directory) {
  const packageNames = Object.keys(require(`./${directory}/package.json`).dependencies);
  const patterns = [
    {
      regex: `^(?!\\.|(${packageNames.join('|')})(/|$))`,
      message: `${directory} may import only the dependencies in its package.json.`,
    },
    {
      regex: '^(\\.\\./)+(apps|bench|dev|libs|scripts|test|.+/src)(/|$)',
      message: 'A relative import must stay inside its package.',
    },
    {
      regex: '^lucide-react-native(/icons)?$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.3 MB to the bundle.',
    },
  ];
  return {
    files: [`${directory}/src/**`, `${directory}/index.js`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    '**/.venv',
    '**/.cache',
    '**/generated',
    'apps/mobile/{ios,android,vendor}',
    'playwright-report',
    'test-results',
  ]),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'libs/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
    },
  },
  {
    files: ['**/*.js'],
    ignores: ['apps/server/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Metro, Babel and Jest load their configuration as CommonJS.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/server/**/*.js'], languageOptions: { globals: globals.browser } },
  SHIPPED_DIRECTORIES.map(createImportBoundary),
);
