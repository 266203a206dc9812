const { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync, writeFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const BACKEND_DIRECTORY = join(__dirname, '../backend');
const SOURCE_DIRECTORIES = ['src', 'dev', 'scripts', 'test/fakes'];
const LINKED_PATHS = ['package.json', 'node_modules', 'migrations', 'public', 'guestPage'];

/**
 * A test runner's global setup. Compiles the server into a temporary directory, because a start under tsx takes twice
 * the CPU time, and sets `TEST_SERVER_DIRECTORY`. Each module stays a file of its own, since autoload and the worker
 * pool find modules by path. Resolves to the teardown function.
 */
module.exports = async function buildTestServer() {
  const esbuild = createRequire(join(BACKEND_DIRECTORY, 'package.json'))('esbuild');
  const outputDirectory = mkdtempSync(join(tmpdir(), 'linden-server-'));
  const isTypeScript = (path) => path.endsWith('.ts');

  await esbuild.build({
    entryPoints: SOURCE_DIRECTORIES.flatMap((directory) =>
      readdirSync(join(BACKEND_DIRECTORY, directory), { recursive: true })
        .filter((path) => isTypeScript(path) && !path.endsWith('.d.ts'))
        .map((path) => join(BACKEND_DIRECTORY, directory, path)),
    ),
    outbase: BACKEND_DIRECTORY,
    outdir: outputDirectory,
    target: 'node20',
  });
  for (const directory of SOURCE_DIRECTORIES) {
    cpSync(join(BACKEND_DIRECTORY, directory), join(outputDirectory, directory), {
      recursive: true,
      filter: (path) => !isTypeScript(path),
    });
  }
  for (const path of LINKED_PATHS) symlinkSync(join(BACKEND_DIRECTORY, path), join(outputDirectory, path));
  // The source of this entry registers tsx.
  writeFileSync(
    join(outputDirectory, 'dev/workerEntry.js'),
    "export { default } from '../src/gateways/workerEntry.js';\n",
  );

  process.env.TEST_SERVER_DIRECTORY = outputDirectory;
  return () => rmSync(outputDirectory, { recursive: true, force: true });
};
