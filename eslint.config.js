const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ may import only those in later rows.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores', 'api'],
  ['adapters'],
  ['lib'],
  ['translations'],
];

const INTL_PROPERTIES_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

function buildImportRules(layer, layerIndex) {
  const forbiddenLayers = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter((other) => other !== layer);
  const patterns = [
    {
      group: [...forbiddenLayers.map((other) => `@/${other}/*`), '!@/api/schema'],
      message: `src/${layer} may import only the layers below it.`,
    },
    { group: ['@dev/*', '@test/*'], message: 'src/ must not import from dev/ or test/.' },
    { group: ['@/adapters/native/*'], message: 'Only index.tsx selects the native adapters.' },
    { group: ['../*'], message: 'Use the @/ alias, which the layer rule checks.' },
  ];
  const paths = ['lucide-react-native', 'date-fns'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the one icon or function by its subpath: Metro bundles the whole index.',
  }));
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/__tests__/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.dev-data', 'server', 'src/api/schema.ts']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // These parse every imported package, and repeat what tsc checks.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
  },
  {
    files: ['**/*.config.{js,ts}', 'plugins/*.js', 'test/setup.ts'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...INTL_PROPERTIES_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['e2e/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['goto', 'reload'].map((property) => ({
          property,
          message: "It races with the app's own navigation. Use openApp or restartApp.",
        })),
      ],
    },
  },
  LAYERS.flatMap((row, layerIndex) => row.map((layer) => buildImportRules(layer, layerIndex))),
]);
