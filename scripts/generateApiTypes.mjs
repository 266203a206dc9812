// Writes the app's API types, operation table and limits from backend/openapi.json, and copies backend/src/shared.
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import openapiTypescript, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const document = JSON.parse(readFileSync(new URL('../backend/openapi.json', import.meta.url), 'utf8'));

function writeGeneratedFile(name, content) {
  writeFileSync(new URL(`../mobile/src/api/${name}.generated.ts`, import.meta.url), HEADER + content);
}

const operationLines = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(
    ([method, { operationId }]) => `  ${operationId}: { method: '${method}', path: '${path}' },\n`,
  ),
);

writeGeneratedFile('schema', astToString(await openapiTypescript(document, { defaultNonNullable: false })));
writeGeneratedFile('operations', `export const OPERATIONS = {\n${operationLines.join('')}} as const;\n`);
writeGeneratedFile('limits', `export const LIMITS = ${JSON.stringify(document.info['x-limits'], null, 2)} as const;\n`);

const SHARED_SOURCE_URL = new URL('../backend/src/shared/', import.meta.url);
const SHARED_OUTPUT_URL = new URL('../mobile/src/shared/', import.meta.url);

const toOutputName = (fileName) => fileName.replace(/\.ts$/, '.generated.ts');
const sharedFileNames = readdirSync(SHARED_SOURCE_URL);

mkdirSync(SHARED_OUTPUT_URL, { recursive: true });
for (const outputName of readdirSync(SHARED_OUTPUT_URL)) {
  if (!sharedFileNames.map(toOutputName).includes(outputName)) rmSync(new URL(outputName, SHARED_OUTPUT_URL));
}
for (const fileName of sharedFileNames) {
  const header = `// Copied from backend/src/shared/${fileName} by \`npm run generate:api\`. Do not edit.\n\n`;
  const source = readFileSync(new URL(fileName, SHARED_SOURCE_URL), 'utf8');
  const copy = source.replace(/(from '\.\/\w+)\.js'/g, "$1.generated'");
  writeFileSync(new URL(toOutputName(fileName), SHARED_OUTPUT_URL), header + copy);
}
