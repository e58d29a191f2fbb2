import { findDevelopmentModules } from '../../scripts/support/releaseModules';

test.each([
  'dev/adapters/CodeScanner.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/react-dom/index.js',
])('refuses %s in a release bundle', modulePath => {
  expect(findDevelopmentModules([modulePath])).toEqual([modulePath]);
});

test.each([
  'src/adapters/CodeScanner.js',
  'node_modules/react-native/index.js',
  'node_modules/library/dev/index.js',
])('allows %s in a release bundle', modulePath => {
  expect(findDevelopmentModules([modulePath])).toEqual([]);
});
