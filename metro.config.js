const path = require('path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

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

module.exports = mergeConfig(defaultConfig, {
  transformer: {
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
