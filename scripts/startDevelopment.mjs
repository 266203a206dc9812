// Starts the dev server and Expo together. Ctrl-C stops both.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { resolveExpoEnvironment } from './resolveExpoEnvironment.cjs';

const serverPort = process.env.PORT ?? '4000';
const appPort = process.env.APP_PORT ?? '8081';
const resolvePath = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function assertPortIsFree(port, variableName) {
  const probe = createServer().listen(Number(port));
  await once(probe, 'listening').catch(() =>
    exitWithMessage(`Port ${port} is in use: stop the program that holds it, or set ${variableName}.`),
  );
  await once(probe.close(), 'close');
}

/** The address that a phone on the same network reaches this machine at. */
function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

if (!existsSync(resolvePath('backend/node_modules/fastify'))) {
  exitWithMessage('The server’s packages are missing: run "npm ci --prefix backend" first.');
}
await assertPortIsFree(serverPort, 'PORT');
await assertPortIsFree(appPort, 'APP_PORT');

const expoCliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const expoEnvironment = resolveExpoEnvironment(expoCliPath, { EXPO_NO_TELEMETRY: '1', ...process.env });

const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
  cwd: resolvePath('backend'),
  env: { HOST: '0.0.0.0', PUBLIC_HOST: findNetworkAddress(), ...process.env, PORT: serverPort },
  stdio: ['ignore', 'pipe', 'inherit'],
});
let expo;

function stopBoth(exitCode) {
  process.exitCode ??= exitCode ?? 0;
  server.kill();
  expo?.kill();
}

server.once('exit', stopBoth);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopBoth(0));

const serverOutput = createInterface(server.stdout).on('line', (line) => console.log(line));
await once(serverOutput, 'line');
console.log(`App preview:   http://localhost:${appPort}`);
if (expoEnvironment.EXPO_OFFLINE === '1') {
  console.log('Expo is offline. For an iPhone, go online, run "npx expo login" and start again.');
}

// Expo gets the terminal itself: it prints the QR code and reads its key commands only there.
expo = spawn(process.execPath, [expoCliPath, 'start', 'dev', '--port', appPort], {
  cwd: resolvePath('mobile'),
  env: { ...expoEnvironment, EXPO_PUBLIC_SERVER_PORT: serverPort },
  stdio: 'inherit',
}).once('exit', stopBoth);
