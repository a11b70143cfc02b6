const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const regexp = require('eslint-plugin-regexp');
const globals = require('globals');

const UI_LAYERS = ['components', 'hooks', 'contexts'];
const LOGIC_LAYERS = ['engine', 'imaging', 'network', 'storage', 'services'];
const BASE_LAYERS = ['types', 'utils'];
const PRODUCT_LAYERS = ['app', ...UI_LAYERS, ...LOGIC_LAYERS, ...BASE_LAYERS];

const PLATFORM_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', 'expo/*', '@expo/*', '@react-native*'];
const DEVICE_PACKAGES = [
  '@react-native-async-storage/*',
  'expo/fetch',
  'expo-camera',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-*',
  'expo-linking',
  'expo-network',
  'expo-secure-store',
  'expo-share-intent',
  'react-native-nfc-manager',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'Intl',
  'Iterator',
  'SharedArrayBuffer',
  'WeakRef',
  'WebAssembly',
];
const MISSING_METHODS = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'isWellFormed',
  'toWellFormed',
  'toLocaleString',
];
const MISSING_STATIC_METHODS = [
  ['Array', 'fromAsync'],
  ['Map', 'groupBy'],
  ['Object', 'groupBy'],
  ['Promise', 'withResolvers'],
  ['RegExp', 'escape'],
  ['Uint8Array', 'fromBase64'],
  ['Uint8Array', 'fromHex'],
];

function listSourceFiles(layers) {
  return layers.map((layer) => `${layer}/**/*.{ts,tsx}`);
}

/** Forbids `layers` to import from `forbiddenLayers`, `forbiddenPackages`, `dev/` and `test/`. */
function restrictImports(layers, forbiddenLayers, forbiddenPackages) {
  const directories = [...forbiddenLayers, 'dev', 'test'];
  const group = [...directories.flatMap((name) => [`@/${name}`, `@/${name}/*`]), '../*', 'node:*'];
  const message = 'This import crosses a layer boundary; see docs/architecture.md.';
  return {
    files: listSourceFiles(layers),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...group, ...forbiddenPackages], message }] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'build', '**/expo-env.d.ts']),
  expoConfig,
  {
    plugins: { regexp },
    rules: {
      'regexp/no-super-linear-backtracking': 'error',
      // tsc checks these, and the plugin's versions parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // Heavy libraries and tables load on first use through `require`, which keeps the engine synchronous.
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: listSourceFiles(PRODUCT_LAYERS),
    rules: {
      'no-console': 'error',
      'regexp/no-super-linear-move': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: 'TextDecoder', message: "Expo's TextDecoder reads only UTF-8; use @exodus/bytes." },
        { name: 'URL', message: "Expo's URL has no IDNA; use parseUrl from @/utils/url." },
        { name: 'fetch', message: 'Requests go through NetworkActions.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_STATIC_METHODS.map(([object, property]) => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[regex.flags=/[dv]/]',
          message: 'Hermes does not implement this regular expression flag.',
        },
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|take|drop|find|some|every|reduce|toArray|forEach)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  restrictImports(['app'], [], DEVICE_PACKAGES),
  restrictImports(UI_LAYERS, ['app'], DEVICE_PACKAGES),
  restrictImports(['services'], ['app', ...UI_LAYERS], []),
  restrictImports(['imaging', 'network', 'storage'], ['app', ...UI_LAYERS, 'services'], PLATFORM_PACKAGES),
  restrictImports(
    ['engine'],
    ['app', ...UI_LAYERS, 'imaging', 'network', 'storage', 'services'],
    PLATFORM_PACKAGES,
  ),
  restrictImports(BASE_LAYERS, ['app', ...UI_LAYERS, ...LOGIC_LAYERS], PLATFORM_PACKAGES),
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
