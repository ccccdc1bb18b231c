import { Command } from 'commander';
import { addContentCommands } from './cli/content-commands';
import { addNoticeCommands } from './cli/notice-commands';
import { printError } from './cli/output';
import { addRecordCommands } from './cli/record-commands';
import { addReleaseCommands } from './cli/release-commands';
import { createPublisherKey, formatPublisherEntry } from './common/security/publisher-key';

const program = new Command('content').description('Check, preview and publish Raseef’s content.');
addContentCommands(program);
addNoticeCommands(program);
addRecordCommands(program);
addReleaseCommands(program);

program
  .command('create-key <name>')
  .description('make a publisher key for the desk')
  .action((name: string) => {
    const key = createPublisherKey();
    const entry = formatPublisherEntry(name, key);
    console.log(`Give this key to ${name}. It is shown only once:\n${key}\n`);
    console.log(`Add this entry to PUBLISHER_KEYS (comma-separated) and restart:\n${entry}`);
  });

try {
  await program.parseAsync();
} catch (error) {
  printError(error);
  process.exitCode = 1;
}
