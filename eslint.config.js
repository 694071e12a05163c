const eslint = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.*', 'test/**'];

/** The workspace packages that each shipped directory may import. */
const ALLOWED_PACKAGES_BY_DIRECTORY = {
  'libs/domain': [],
  'libs/api-client': ['domain'],
  'libs/mobile/services': ['domain'],
  'libs/mobile/ui': ['domain', 'services'],
  'libs/mobile/features': ['domain', 'services', 'api-client'],
  'libs/mobile/screens': ['domain', 'services', 'api-client', 'features', 'ui'],
  'apps/mobile': ['domain', 'services', 'api-client', 'screens'],
};

function createImportBoundary([directory, allowedPackages]) {
  const patterns = [
    {
      group: ['@pinfold/*', ...allowedPackages.map((name) => `!@pinfold/${name}`)],
      message: `${directory} may import only these packages: [${allowedPackages.join(', ')}].`,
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
  if (!directory.includes('mobile')) {
    patterns.push({ regex: '^react', message: `${directory} is independent of React.` });
  }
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
  Object.entries(ALLOWED_PACKAGES_BY_DIRECTORY).map(createImportBoundary),
);
