// Writes the app's API types, operation table and limits from backend/openapi.json.
import { readFileSync, writeFileSync } from 'node:fs';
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
