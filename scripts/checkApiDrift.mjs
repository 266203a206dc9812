// Fails if the OpenAPI file or the app's generated files do not match the route schemas.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'backend/openapi.json',
  ...['schema', 'operations', 'limits'].map((name) => `mobile/src/api/${name}.generated.ts`),
];

const contentsBefore = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const changedPaths = GENERATED_PATHS.filter((path, index) => readFileSync(path, 'utf8') !== contentsBefore[index]);

if (changedPaths.length > 0) {
  console.error(`Out of date, and now regenerated: ${changedPaths.join(', ')}`);
  process.exit(1);
}
