import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const getLogDirectory = (testInfo) => join(testInfo.project.outputDir, 'taps');

/** Writes one route's `taps` to a file that `readTapLogs` reads. */
export function writeTapLog(testInfo, name, taps) {
  mkdirSync(getLogDirectory(testInfo), { recursive: true });
  writeFileSync(join(getLogDirectory(testInfo), `${name}.json`), JSON.stringify(taps, null, 2));
}

export function readTapLogs(testInfo) {
  const directory = getLogDirectory(testInfo);
  return readdirSync(directory).flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')));
}
