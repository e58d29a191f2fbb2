import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = process.env.API_PORT ?? 8000;

// localhost is the phone itself, so development uses the host that served the bundle.
function getDevelopmentApiUrl() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_API_PORT}`;
}

/** Babel inlines PANEBOOK_API_URL, and metro.config.js requires it for a release bundle. */
export function getApiUrl() {
  return process.env.PANEBOOK_API_URL || getDevelopmentApiUrl();
}
