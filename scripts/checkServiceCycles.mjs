// Fails when directories of backend/src/services import each other in a cycle. Type-only and dynamic imports count.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import typescript from 'typescript';

const SERVICES_DIRECTORY = fileURLToPath(new URL('../backend/src/services', import.meta.url));

const getFeature = (path) => path.split(sep)[0];

/** Maps each feature to the features that it imports, each with the first import as an example. */
function readImportGraph() {
  const graph = new Map();
  for (const path of readdirSync(SERVICES_DIRECTORY, { recursive: true }).filter((name) => name.endsWith('.ts'))) {
    const imports = graph.get(getFeature(path)) ?? new Map();
    graph.set(getFeature(path), imports);
    const { importedFiles } = typescript.preProcessFile(readFileSync(join(SERVICES_DIRECTORY, path), 'utf8'));
    for (const { fileName } of importedFiles.filter((file) => file.fileName.startsWith('.'))) {
      const feature = getFeature(join(dirname(path), fileName).replace(/\.js$/, '.ts'));
      if (feature !== getFeature(path) && !imports.has(feature)) imports.set(feature, `${path} imports ${fileName}`);
    }
  }
  return graph;
}

/** Returns the imports of the shortest cycle through `start`, or `undefined`. */
function findCycle(graph, start) {
  const importChains = new Map([[start, []]]);
  for (const [feature, chain] of importChains) {
    for (const [importedFeature, example] of graph.get(feature) ?? []) {
      if (importedFeature === start) return [...chain, example];
      if (!importChains.has(importedFeature)) importChains.set(importedFeature, [...chain, example]);
    }
  }
  return undefined;
}

const graph = readImportGraph();
const cycle = [...graph.keys()].map((feature) => findCycle(graph, feature)).find(Boolean);
if (cycle) {
  console.error(`Directories of backend/src/services form an import cycle:\n  ${cycle.join('\n  ')}`);
  process.exitCode = 1;
}
