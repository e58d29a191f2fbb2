const DEVELOPMENT_MODULE_PATTERNS = [
  /^(__tests__|dev|e2e|scripts)\//,
  /node_modules\/(react-dom|react-native-web)\//,
];

/** Returns those of modulePaths, relative to the project root, that a release must not contain. */
function findDevelopmentModules(modulePaths) {
  return modulePaths.filter(modulePath =>
    DEVELOPMENT_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
}

module.exports = { findDevelopmentModules };
