const HERMES_MESSAGE = 'Hermes does not implement it.';

const HERMES_SYNTAX_RESTRICTIONS = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|PluralRules|RelativeTimeFormat)$/]',
  // Iterator helpers, such as map.values().filter(…).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  'Literal[regex.flags=/v/]',
].map(selector => ({selector, message: HERMES_MESSAGE}));

const GLOBAL_RESTRICTIONS = [
  [HERMES_MESSAGE, ['structuredClone', 'TextDecoder', 'crypto', 'Iterator']],
  ['The app never uses the network.', ['fetch', 'XMLHttpRequest', 'WebSocket']],
  ['Browser code belongs in dev/.', ['document', 'window', 'navigator']],
].flatMap(([message, names]) => names.map(name => ({name, message})));

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/__tests__/**', '**/e2e/**', 'react-native-web'],
  message: 'The phone app must build without its tooling.',
};
const SERVICE_IMPORTS = {
  group: [
    '**/services/**',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-saf-x',
    'react-native-video',
  ],
  message: 'Services are created in index.js and reached through the stores.',
};
const STORAGE_IMPORTS = {
  group: ['**/storage/**'],
  message: 'Only stores use storage.',
};
const STORE_IMPORTS = {
  group: ['**/stores/**'],
  message: 'Only components and hooks use stores.',
};
const COMPONENT_IMPORTS = {
  group: [
    '**/components/**',
    '**/*Screen',
    'react-native-paper',
    '@react-navigation/*',
  ],
  message: 'Only components and hooks use the UI layer.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native', 'zustand'],
  message: 'Rules and storage import neither React nor React Native.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {patterns: [TOOLING_IMPORTS, ...patterns]},
    ],
  };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: ['android/', 'ios/', 'vendor/', 'coverage/', '!.*.js'],
  rules: {'react-native/no-unused-styles': 'error'},
  // For each file, the last override that sets no-restricted-imports applies.
  overrides: [
    {
      files: ['index.js', 'src/**'],
      excludedFiles: ['dev/**'],
      rules: {
        'no-restricted-globals': ['error', ...GLOBAL_RESTRICTIONS],
        'no-restricted-syntax': ['error', ...HERMES_SYNTAX_RESTRICTIONS],
        ...restrictImports(),
      },
    },
    {
      files: ['src/**'],
      rules: restrictImports(SERVICE_IMPORTS, STORAGE_IMPORTS),
    },
    {
      // Pure rules: every .js file of a feature that is not a hook.
      files: ['src/*/*.js'],
      excludedFiles: ['use*.js'],
      rules: restrictImports(
        SERVICE_IMPORTS,
        STORAGE_IMPORTS,
        STORE_IMPORTS,
        COMPONENT_IMPORTS,
        REACT_IMPORTS,
      ),
    },
    {
      files: ['src/stores/**'],
      rules: restrictImports(SERVICE_IMPORTS, COMPONENT_IMPORTS),
    },
    {
      files: ['src/services/**'],
      rules: restrictImports(STORAGE_IMPORTS, STORE_IMPORTS, COMPONENT_IMPORTS),
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['__tests__/**', 'e2e/**'],
      env: {jest: true, node: true},
      rules: {
        'jest/expect-expect': [
          'error',
          {assertFunctionNames: ['expect', 'expect*', 'fc.assert']},
        ],
      },
    },
  ],
};
