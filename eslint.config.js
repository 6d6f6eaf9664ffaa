const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'api', 'services'];
const SHARED_DIRECTORIES = ['constants', 'locales', 'utils'];
const PRODUCTION_FILES = [...LAYERS, ...SHARED_DIRECTORIES, 'domain'].map(
  (directory) => `${directory}/**/*.{ts,tsx}`,
);

const DEVELOPMENT_IMPORTS = {
  regex: '^(@|\\.)/(dev|__tests__|e2e|bench|server)/',
  message: 'Production code does not import development tooling or the server.',
};
const NATIVE_IMPORTS = {
  regex: '^(@/(services|components)|\\.)/native/',
  message: 'Only an entry point imports services/native/ and components/native/.',
};
const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Use the @/ alias outside this directory.' };
const REACT_IMPORTS = {
  regex: '^(react|react-native|expo(-.*)?|@tanstack/react-query)$',
  message: 'store/ and api/ run without React and native modules.',
};
const DATABASE_IMPORTS = {
  regex: '^(drizzle-orm|@/store/)',
  allowTypeImports: true,
  message: 'Screens and components read and write through hooks/.',
};
const EXTRA_PATTERNS_BY_LAYER = {
  app: [DATABASE_IMPORTS],
  components: [DATABASE_IMPORTS],
  store: [REACT_IMPORTS],
  api: [REACT_IMPORTS],
};

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

function restrictDirectoryImports(directory, forbiddenLayers) {
  const layerPatterns = forbiddenLayers.map((layer) => ({
    regex: `^@/${layer}/`,
    message: `${directory}/ must not import ${layer}/.`,
  }));
  return restrictImports(
    [`${directory}/**/*.{ts,tsx}`],
    [
      DEVELOPMENT_IMPORTS,
      NATIVE_IMPORTS,
      PARENT_IMPORTS,
      ...layerPatterns,
      ...(EXTRA_PATTERNS_BY_LAYER[directory] ?? []),
    ],
  );
}

/** Node and Chromium have these APIs, so tests pass while the phone throws. */
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    { name: 'Temporal', message: HERMES_MESSAGE },
    { name: 'crypto', message: HERMES_MESSAGE },
    { name: 'Iterator', message: HERMES_MESSAGE },
    { name: '__DEV__', message: 'Pass a stand-in from dev/ instead of switching on __DEV__.' },
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatRange', 'formatRangeToParts', 'groupBy', 'fromAsync'].flatMap(
      (property) =>
        property === 'groupBy'
          ? ['Object', 'Map'].map((object) => ({ object, property, message: HERMES_MESSAGE }))
          : [{ property, message: HERMES_MESSAGE }],
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
      message: HERMES_MESSAGE,
    },
    {
      selector:
        "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]",
      message: 'Hermes does not implement iterator helpers.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'Pass a stand-in from dev/ instead of switching on the web platform.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['server/', 'dist/', '.expo/', 'dev/data/', 'api/schema.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc and the test runners resolve modules; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', ...PRODUCTION_FILES],
    rules: { ...HERMES_RULES, '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  restrictImports(['index.ts'], [DEVELOPMENT_IMPORTS]),
  ...LAYERS.map((layer, index) => restrictDirectoryImports(layer, LAYERS.slice(0, index))),
  ...SHARED_DIRECTORIES.map((directory) => restrictDirectoryImports(directory, LAYERS)),
  restrictImports(
    ['domain/**/*.ts'],
    [{ regex: '^(?!\\./)', message: 'domain/ imports no package and no other directory.' }],
  ),
]);
