import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

/** Exports the dev entry for the browser and serves it, unless PREVIEW_URL names a running preview. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const mobileDirectory = join(__dirname, '../../mobile');
  execFileSync('npx', ['expo', 'export', '--no-minify', '--platform', 'web', 'dev'], {
    cwd: mobileDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(join(mobileDirectory, 'dev/dist'), { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://localhost:${server.address().port}`;
  return () => void server.close();
}
