const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { join } = require('node:path');
const { createInterface } = require('node:readline');

/** Starts the dev server that `buildTestServer` built, on a free port with an in-memory database. Resolves to `{ url, stop }`. */
async function spawnTestServer(environment = {}) {
  const server = spawn(process.execPath, [join(process.env.TEST_SERVER_DIRECTORY, 'dev/server.js')], {
    env: {
      ...process.env,
      PORT: '0',
      DATABASE_PATH: ':memory:',
      DEMO_SEED_ENABLED: 'false',
      RATE_LIMITS_ENABLED: 'false',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      if (line.startsWith('Linden server: ')) resolve(line.split(' ').at(-1));
      if (line.startsWith('{')) console.error(line);
    });
    exit.then(([code]) => reject(new Error(`The server exited with code ${code}.`)));
  });

  async function stop(signal = 'SIGTERM') {
    server.kill(signal);
    await exit;
  }
  return { url, stop };
}

module.exports = { spawnTestServer };
