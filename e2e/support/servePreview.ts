import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

/** Exports the dev entry for the browser and serves it, unless PREVIEW_URL names a running preview. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const projectDirectory = join(__dirname, '../../mobile/dev');
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(join(projectDirectory, 'dist'), { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://localhost:${server.address().port}`;
  process.env.IS_PREVIEW_EXPORTED = 'true';
  return () => void server.close();
}
