import { Command } from 'commander';
import { createPublisherKey, formatPublisherEntry } from '../common/security/publisher-key';
import { addContentCommands } from './content-commands';
import { addNoticeCommands } from './notice-commands';
import { addRecordCommands } from './record-commands';
import { addReleaseCommands } from './release-commands';

function printNewKey(name: string): void {
  const key = createPublisherKey();
  const entry = formatPublisherEntry(name, key);
  console.log(`Give this key to ${name}. It is shown only once:\n${key}\n`);
  console.log(`Add this entry to PUBLISHER_KEYS (comma-separated) and restart:\n${entry}`);
}

export function createProgram(): Command {
  const program = new Command('content').description(
    'Check, preview and publish Raseef’s content.',
  );
  addContentCommands(program);
  addNoticeCommands(program);
  addRecordCommands(program);
  addReleaseCommands(program);
  program.command('create-key <name>').description('make a key for the desk').action(printNewKey);
  return program;
}
