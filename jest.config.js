// Packages that publish ES modules or Flow source.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.js'],
  testTimeout: 30000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    '<rootDir>/__tests__/support/mockNativeModules.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/configureTestingLibrary.js',
  ],
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/__tests__/support/SvgMock.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
