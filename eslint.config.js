const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Matches a relative import from any of `directories`. */
function restrictDirectories(directories, message) {
  return {
    regex: `^(\\.{1,2}/)+(src/)?(${directories.join('|')})(/|$)`,
    message,
  };
}

function restrictLayers(...directories) {
  return restrictDirectories(
    directories,
    'Imports go one way: screens → hooks → services → database → domain.',
  );
}

const TOOLING_IMPORTS = restrictDirectories(
  ['dev', 'test', 'e2e', 'bench', 'scripts'],
  'App code must not import development tooling.',
);

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-get-random-values',
    'react-native-nitro-*',
    'react-native-share',
  ],
  message: 'Only src/adapters/native/ imports native-only libraries.',
};

const NATIVE_ADAPTER_IMPORTS = restrictDirectories(
  ['adapters/native'],
  'Only index.js imports the native adapters. Use DeviceAdapters.',
);

const REACT_IMPORTS = {
  regex: '^(react($|[-/])|@react-|@rneui/|@shopify/|@tanstack/react-)',
  message: 'domain, database and services must not depend on React.',
};

// `context` is not listed, because hooks read the database from a context.
const VIEW_LAYERS = ['screens', 'components', 'navigation', 'theme'];
const REACT_LAYERS = [...VIEW_LAYERS, 'context', 'hooks'];

const RESTRICTED_IMPORTS_BY_LAYER = {
  components: [restrictLayers('screens')],
  context: [restrictLayers('screens')],
  theme: [restrictLayers('screens')],
  hooks: [restrictLayers(...VIEW_LAYERS)],
  adapters: [restrictLayers(...REACT_LAYERS, 'services', 'database')],
  services: [REACT_IMPORTS, restrictLayers(...REACT_LAYERS)],
  database: [REACT_IMPORTS, restrictLayers(...REACT_LAYERS, 'services')],
  domain: [
    REACT_IMPORTS,
    restrictLayers(...REACT_LAYERS, 'services', 'database', 'adapters'),
  ],
};

const APP_IMPORT_RESTRICTIONS = [
  TOOLING_IMPORTS,
  NATIVE_LIBRARY_IMPORTS,
  NATIVE_ADAPTER_IMPORTS,
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_ABSENT_GLOBALS = ['TextDecoder', 'crypto', 'structuredClone'];
const HERMES_ABSENT_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  ...HERMES_ABSENT_GLOBALS.map(property => ({object: 'globalThis', property})),
];

const COLOR_LITERAL =
  /^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\(|(white|black)$)/i;

/** For a file that several entries match, the last `patterns` apply alone. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'coverage/',
      'dist/',
      'test-results/',
      'vendor/',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'eslint-comments/no-restricted-disable': ['error', 'react-hooks/*'],
      // `void promise;` marks a promise that is intentionally not awaited.
      'no-void': ['error', {allowAsStatement: true}],
      // Navigator options such as `tabBarIcon` are render callbacks.
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    // The React Native configuration applies its TypeScript parser to .ts only.
    ...reactNativeConfig.find(entry => entry.plugins?.['@typescript-eslint']),
    files: ['**/*.mts'],
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    ignores: ['index.js'],
    languageOptions: {globals: globals.node},
  },

  restrictImports(['App.tsx', 'src/**'], APP_IMPORT_RESTRICTIONS),
  ...Object.entries(RESTRICTED_IMPORTS_BY_LAYER).map(([layer, patterns]) =>
    restrictImports(
      [`src/${layer}/**`],
      [...APP_IMPORT_RESTRICTIONS, ...patterns],
    ),
  ),
  restrictImports(
    ['index.js', 'src/adapters/native/**'],
    [TOOLING_IMPORTS, ...RESTRICTED_IMPORTS_BY_LAYER.adapters],
  ),

  {
    files: ['index.js', 'App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_ABSENT_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_ABSENT_PROPERTIES.map(entry => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_LITERAL}], TemplateElement[value.raw=${COLOR_LITERAL}]`,
          message: 'Color literals belong in src/theme/.',
        },
      ],
    },
  },
];
