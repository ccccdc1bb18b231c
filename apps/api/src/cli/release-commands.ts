import { normalizeDigits } from '@raseef/shared';
import { formatCairoDateTime } from '@raseef/shared/publishing';
import { InvalidArgumentError, type Command } from 'commander';
import { ReleaseStore } from '../modules/releases/release-store';
import { printSummary } from './output';
import { addPublishingCommand, submitChange, useServices, type PublishOptions } from './services';

const MAX_LINES_PER_RELEASE = 5;

function parseVersion(text: string): number {
  const digits = normalizeDigits(text);
  if (!/^\d{1,15}$/.test(digits)) throw new InvalidArgumentError('Use a version from "history".');
  return Number(digits);
}

function printHistory({ before }: { before?: number }): Promise<void> {
  return useServices(async (services) => {
    const { releases, hasMore } = await services.get(ReleaseStore).getHistoryPage(before);
    if (releases.length === 0) console.log('No releases.');
    for (const { version, publishedAt, publisher, summary } of releases) {
      console.log(`${version}  ${formatCairoDateTime(publishedAt)} Cairo time  ${publisher}`);
      printSummary(summary, MAX_LINES_PER_RELEASE);
    }
    if (hasMore) console.log(`For older releases, add --before ${releases.at(-1)?.version}.`);
  });
}

export function addReleaseCommands(program: Command): void {
  program
    .command('history')
    .description('list who published what and when')
    .option('--before <version>', 'list older releases', parseVersion)
    .action(printHistory);
  addPublishingCommand(program, 'restore', 'publish an old release again, with today’s notices')
    .argument('<version>', 'a version from "history"', parseVersion)
    .action((version: number, options: PublishOptions) =>
      useServices((services) => submitChange(services, options, { kind: 'restore', version })),
    );
}
