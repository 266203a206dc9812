import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

const APP_DIRECTORY = join(__dirname, '../../mobile');

function exportPreview() {
  execFileSync('npm', ['run', 'export:preview'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/**
 * Serves the dev entry's browser export, unless `PREVIEW_URL` names a running preview. Exports it first, unless
 * `IS_PREVIEW_EXPORTED` is set.
 */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  if (!process.env.IS_PREVIEW_EXPORTED) exportPreview();
  const server = createServer(sirv(join(APP_DIRECTORY, 'dev/dist'), { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://localhost:${server.address().port}`;
  process.env.IS_PREVIEW_EXPORTED = 'true';
  return () => void server.close();
}
