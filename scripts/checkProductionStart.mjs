// Fails unless the server's build runs from a clean copy that has only its production dependencies.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

const DEPLOYED_PATHS = ['package.json', 'package-lock.json', 'dist', 'migrations', 'public', 'node_modules'];
const ENTRY_POINTS = ['server.js', join('cli', 'admin.js')];
const ENVIRONMENT = {
  PATH: process.env.PATH,
  PORT: '0',
  PUBLIC_URL: 'https://linden.example',
  SIGNING_SECRET: 's'.repeat(32),
  MASTER_KEY: 'm'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'hello@linden.example',
};

const directory = mkdtempSync(join(tmpdir(), 'linden-production-'));
process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
for (const path of DEPLOYED_PATHS)
  cpSync(join('backend', path), join(directory, path), { recursive: true, verbatimSymlinks: true });
execFileSync('npm', ['prune', '--omit=dev'], { cwd: directory, stdio: 'inherit' });

// The server loads some modules only in a worker thread, on first use.
for (const path of readdirSync(join(directory, 'dist'), { recursive: true })) {
  if (path.endsWith('.js') && !ENTRY_POINTS.includes(path)) await import(pathToFileURL(join(directory, 'dist', path)));
}

const server = spawn(process.execPath, ['dist/server.js'], {
  cwd: directory,
  env: ENVIRONMENT,
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.once('exit', () => server.kill());
const exit = once(server, 'exit');
const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), exit]);
const url = /http:[^"]+/.exec(line)?.[0];
assert.ok(url, 'The server exited before it listened.');
for (const path of ['/api/health', '/privacy']) assert.equal((await fetch(url + path)).status, 200, path);
server.kill('SIGTERM');
assert.deepEqual(await exit, [0, null]);
console.log('The production build starts, answers and stops with production dependencies only.');
