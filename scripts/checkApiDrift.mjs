// Fails if the OpenAPI file or the app's generated files do not match the server's source.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

function readGeneratedFiles() {
  const appPaths = readdirSync('mobile/src', { recursive: true })
    .filter((path) => path.endsWith('.generated.ts'))
    .map((path) => `mobile/src/${path}`);
  return new Map(['backend/openapi.json', ...appPaths].map((path) => [path, readFileSync(path, 'utf8')]));
}

const filesBefore = readGeneratedFiles();
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const filesAfter = readGeneratedFiles();
const changedPaths = [...new Set([...filesBefore.keys(), ...filesAfter.keys()])].filter(
  (path) => filesBefore.get(path) !== filesAfter.get(path),
);

if (changedPaths.length > 0) {
  console.error(`Out of date, and now regenerated: ${changedPaths.join(', ')}`);
  process.exit(1);
}
