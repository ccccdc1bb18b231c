import { userInfo } from 'node:os';
import { Module, type INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { ContentChange, Preview } from '@raseef/shared/publishing';
import type { Command } from 'commander';
import { loadConfig } from '../common/config/app-config';
import { CoreModule } from '../core.module';
import { MediaStore } from '../modules/media/media-store';
import { PublishingService } from '../modules/publishing/publishing.service';
import { TablesModule } from '../modules/tables/tables.module';
import { printPreview } from './output';

export type Services = Pick<INestApplicationContext, 'get'>;

export interface PublishOptions {
  as?: string;
  dryRun?: boolean;
}

@Module({ imports: [TablesModule], providers: [MediaStore] })
class CliModule {}

/** Runs `work` with the server's own services, connected to the database. */
export async function useServices(work: (services: Services) => Promise<void>): Promise<void> {
  const context = await NestFactory.createApplicationContext(
    { module: CliModule, imports: [CoreModule.register(loadConfig(process.env))] },
    { logger: false, abortOnError: false },
  );
  try {
    await work(context);
  } finally {
    await context.close();
  }
}

export function addPublishingCommand(parent: Command, usage: string, description: string): Command {
  return parent
    .command(usage)
    .description(description)
    .option('--dry-run', 'show the preview and publish nothing')
    .option('--as <name>', 'the name in the history (default: your user name)');
}

export function getPublisherName(options: PublishOptions): string {
  return options.as ?? userInfo().username;
}

/** Prints the preview of `change`, then publishes it unless this is a dry run. */
export async function submitChange(
  services: Services,
  options: PublishOptions,
  change: ContentChange,
  preview?: Preview,
): Promise<void> {
  const publishingService = services.get(PublishingService);
  const publisher = getPublisherName(options);
  printPreview(preview ?? (await publishingService.previewChange(change, publisher)));
  if (options.dryRun) return console.log('This was a preview. Nothing was published.');

  const { version, isNewRelease } = await publishingService.publishChange(change, publisher);
  console.log(isNewRelease ? `Published version ${version}.` : `Version ${version} stays current.`);
}
