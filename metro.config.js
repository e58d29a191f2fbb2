const path = require('path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/]+$/;
const UNWATCHED_DIRECTORIES = [
  'server',
  'build',
  'screenshots',
  'test-results',
];

function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaultConfig.resolver;
const { API_PORT: apiPort = '', PANEBOOK_API_URL: apiUrl = '' } = process.env;

// Gradle and Xcode both bundle through Metro, so this check stops either release build.
function getTransformOptions(entryPoints, options) {
  if (!options.dev && !HTTPS_ORIGIN_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release bundle requires PANEBOOK_API_URL in the form https://host[:port]; got "${apiUrl}".`,
    );
  }
  return defaultConfig.transformer.getTransformOptions(entryPoints, options);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines both variables, so a cached transform is valid only for their values.
  cacheVersion: defaultConfig.cacheVersion + apiPort + apiUrl,
  transformer: {
    getTransformOptions,
    babelTransformerPath: require.resolve(
      'react-native-svg-transformer/react-native',
    ),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
  },
});
