#!/usr/bin/env node
import {createRequire} from 'node:module';
import {Command} from 'commander';

const COMMANDS = {
  serve: 'serve the API and the web app',
  demo: 'serve a generated sample company on this machine',
  import: 'load invoice lines from CSV or XLSX files',
  report: 'print a whole-company report',
  user: 'issue, unlock or invite an account',
  backup: 'write all data to one portable file',
  restore: 'load a backup into an empty database',
};

const {version} = createRequire(import.meta.url)('../../../package.json');

const program = new Command('sales-reporting')
  .description('Settings come from the environment or from .env.')
  .version(version)
  .helpCommand(false)
  .enablePositionalOptions()
  // Only the chosen command's module is loaded. It adds its flags and action.
  .hook('preSubcommand', async (_, command) => {
    const {define} = await import(`./commands/${command.name()}.js`);
    define(command);
  });

for (const [name, description] of Object.entries(COMMANDS)) {
  program.command(name).description(description);
}

// A reader that has seen enough, such as `head`, is no failure.
process.stdout.on('error', error => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

try {
  await program.parseAsync();
} catch (error) {
  const messages = [error.message, error.cause?.message];
  console.error(messages.filter(Boolean).join('\n'));
  process.exitCode = 1;
}
