const buildTestServer = require('../../scripts/buildTestServer.cjs');
const { spawnTestServer } = require('../../scripts/spawnTestServer.cjs');

module.exports = async function startServer() {
  globalThis.removeServerBuild = await buildTestServer();
  globalThis.testServer = await spawnTestServer({ DEMO_SEED_ENABLED: 'true' });
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
};
