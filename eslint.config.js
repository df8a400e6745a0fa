const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');

/** Each layer, with the other layers that it may import. */
const LAYER_IMPORTS = {
  app: ['shell', 'feature'],
  shell: ['feature', 'components', 'stores', 'db', 'services', 'core', 'types'],
  feature: ['components', 'stores', 'db', 'services', 'core', 'types'],
  components: ['stores', 'services', 'core', 'types'],
  stores: ['services', 'core', 'types'],
  db: ['services', 'core', 'types'],
  device: ['services', 'core', 'types'],
  services: ['core', 'types'],
  core: ['types'],
};

/** A feature may import only the features in later rows. */
const FEATURE_ORDER = [
  ['gallery', 'album', 'search', 'settings'],
  ['backup', 'export', 'import', 'capture', 'distribution'],
  ['observation'],
  ['sighting'],
  ['position', 'taxonomy'],
  ['map'],
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const RESTRICTED_GLOBALS = ['Buffer', 'window', 'document', '__DEV__'];

/** The only modules that may make a request: the tile source and the species look-up. */
const NETWORK_MODULES = ['src/services/httpTileSource.ts', 'src/services/device/speciesLookup.ts'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Only the tile source and the species look-up may use the network.';

function allowImports(importer, dependency) {
  return { from: { element: importer }, allow: { to: { element: dependency } } };
}

function selectFeatures(names) {
  return { type: 'feature', captured: { name: names } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', 'test-results/', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(dev|test)?/',
    },
    linterOptions: { noInlineConfig: true },
    rules: {
      // TypeScript checks imported names, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        { type: 'feature', pattern: 'src/features/*', capture: ['name'] },
        { type: 'device', pattern: 'src/services/device' },
        ...['shell', 'components', 'stores', 'db', 'services', 'core', 'types'].map((type) => ({
          type,
          pattern: `src/${type}`,
        })),
        { type: 'app', pattern: 'app' },
      ],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            ...Object.entries(LAYER_IMPORTS).map(([type, importedTypes]) =>
              allowImports({ type }, { type: importedTypes }),
            ),
            ...FEATURE_ORDER.slice(0, -1).map((names, rowIndex) =>
              allowImports(
                selectFeatures(names),
                selectFeatures(FEATURE_ORDER.slice(rowIndex + 1).flat()),
              ),
            ),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by path: the package root adds every module to the bundle.',
          })),
          patterns: [
            {
              regex: '^(@|(\\.\\./)+)(dev|test|bench|e2e)/',
              message: 'The app must not import development code.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Iterator', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
        {
          property: 'throwIfAborted',
          message: "React Native's AbortSignal does not implement this method.",
        },
      ],
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/]',
          message: `Iterator helpers: ${HERMES_MESSAGE}`,
        },
        {
          // The transfer methods of expo-file-system's File.
          selector:
            'MemberExpression[property.name=/^(downloadFileAsync|upload|create(Down|Up)loadTask)$/]',
          message: NETWORK_MESSAGE,
        },
        { selector: 'Literal[value="web"]', message: 'Browser code belongs in dev/.' },
      ],
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: NETWORK_MODULES,
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: [
            ...RESTRICTED_GLOBALS,
            ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
          ],
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['axios', 'expo/fetch'], message: NETWORK_MESSAGE },
            {
              group: ['expo-file-system'],
              importNamePattern: '[Dd]ownload|[Uu]pload',
              message: NETWORK_MESSAGE,
            },
          ],
        },
      ],
    },
  },
]);
