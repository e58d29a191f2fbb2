// A layer imports only from the layers listed after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['api'],
  ['utils', 'i18n', 'theme', 'config'],
].map(directories => directories.map(directory => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message:
    'Imports run navigation → screens → components → hooks → store → api → utils, i18n, theme, config.',
}));

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-share',
  'react-native-vision-camera*',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  globals: { BigInt: 'readonly' },
  ignorePatterns: [
    '/android',
    '/build',
    '/ios',
    '/server',
    '/test-results',
    '/vendor',
    '*.d.ts',
  ],
  reportUnusedDisableDirectives: true,
  settings: { 'import/ignore': ['node_modules', '\\.(json|svg)$'] },
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-extraneous-dependencies': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          {
            target: ['./App.js', './dev', ...LAYERS.flat()],
            from: './src/adapters',
            message: 'Only index.js imports src/adapters. Call useAdapters().',
          },
          {
            target: ['./App.js', './index.js', './src'],
            from: ['./__tests__', './dev', './e2e', './scripts'],
            message: 'Production code does not import development tooling.',
          },
        ],
      },
    ],
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['App.js', 'src/**'],
      excludedFiles: ['src/adapters/**'],
      rules: {
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: NATIVE_ONLY_PACKAGES,
                message: 'Only src/adapters imports this package.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['./*.config.js', '{__tests__,benchmarks,dev,e2e,scripts}/**'],
      env: { es2022: true, node: true },
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true },
    },
  ],
};
