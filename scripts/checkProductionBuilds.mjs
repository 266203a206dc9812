// Fails if the server's build or a phone bundle was made from any file in a dev or test directory.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUILD_DIRECTORIES = ['backend/dist', 'mobile/dist'];
const FORBIDDEN_SOURCE = /(^|\/)(dev|test|__tests__)\//;

for (const directory of BUILD_DIRECTORIES) {
  const sourceMaps = readdirSync(directory, { recursive: true }).filter((path) => path.endsWith('.map'));
  const sources = sourceMaps.flatMap((path) => JSON.parse(readFileSync(join(directory, path), 'utf8')).sources);
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  const forbiddenSources = ownSources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (ownSources.length === 0 || forbiddenSources.length > 0) {
    console.error(
      `${directory} has ${ownSources.length} source files; from dev or test: ${forbiddenSources.join(', ')}`,
    );
    process.exit(1);
  }
  console.log(`${directory}: ${ownSources.length} source files, none from dev or test.`);
}
