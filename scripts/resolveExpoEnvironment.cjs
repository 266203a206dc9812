const { spawnSync } = require('node:child_process');

const WHOAMI_TIMEOUT_MS = 15_000;

/**
 * Adds `EXPO_OFFLINE` to `environment` unless the CLI at `cliPath` can load a signed-in user. Expo Go on an iPhone
 * needs that user's name in the manifest, which an offline CLI omits; an online CLI that has credentials and no network
 * fails to serve the manifest.
 */
function resolveExpoEnvironment(cliPath, environment) {
  const { status } = spawnSync(process.execPath, [cliPath, 'whoami'], { env: environment, timeout: WHOAMI_TIMEOUT_MS });
  return status === 0 ? environment : { ...environment, EXPO_OFFLINE: '1' };
}

module.exports = { resolveExpoEnvironment };
