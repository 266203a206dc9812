import { createApp } from '../app.js';
import { loadProductionConfig } from '../config.js';
import { createProductionDependencies } from '../productionDependencies.js';
import { restoreBackup } from '../services/operations/backups.js';
import type { Command } from './command.js';
import { commerceCommands } from './commerceCommands.js';
import { operationCommands } from './operationCommands.js';

const RESTORE_HELP = {
  name: 'restore',
  usage: '<backupPath>',
  description: 'Copies a backup into an empty DATA_DIRECTORY.',
};

const COMMANDS: Command[] = [...operationCommands, ...commerceCommands];

function formatHelp(): string {
  const lines = [RESTORE_HELP, ...COMMANDS].map(
    ({ name, usage, description }) => `  ${name} ${usage}\n      ${description}`,
  );
  return ['Usage: npm run admin -- <command>', ...lines].join('\n');
}

async function runCommand([name, ...args]: string[]): Promise<void> {
  // Restoring opens no database, because that would create one in the empty directory.
  if (name === RESTORE_HELP.name && args[0]) {
    const { dataDirectory } = loadProductionConfig(process.env);
    await restoreBackup(args[0], dataDirectory);
    console.log(`Restored into ${dataDirectory}.`);
    return;
  }
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) throw new Error(formatHelp());

  // The app registers the subscribers of the events that a command raises; the running server handles them.
  const config = loadProductionConfig(process.env);
  const app = await createApp(await createProductionDependencies(config, process.env));
  await app.ready();
  try {
    await command.run(app.context, args, config);
  } finally {
    await app.close();
  }
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
