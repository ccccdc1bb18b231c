import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFields, LANGUAGES, type Bundle, type Language } from '@raseef/shared';
import { assertWithinLimit, createPreview, validateContent } from '@raseef/shared/publishing';
import { Option, type Command } from 'commander';
import { MediaStore } from '../modules/media/media-store';
import { prepareMedia } from '../modules/media/prepare-media';
import { ReleaseStore } from '../modules/releases/release-store';
import { TablesService } from '../modules/tables/tables.service';
import { writeWorkbook } from '../modules/tables/write-workbook';
import { readContentDirectory, writeContentDirectory } from './content-directory';
import {
  findExportedVersion,
  formatJson,
  readJsonObject,
  resolveUserPath,
  writeOutputFile,
} from './json-files';
import { importLocalMedia, type ImportFile } from './local-media';
import { printWarnings } from './output';
import {
  addPublishingCommand,
  getPublisherName,
  submitChange,
  useServices,
  type PublishOptions,
  type Services,
} from './services';
import { findUnknownFields } from './unknown-fields';

const TABLES_FILE_NAME = /\.(?:xls\w?|ods|[ct]sv|txt)$/i;

interface SourceOptions extends PublishOptions {
  replace?: boolean;
}

function getSourceKind(sourcePath: string): 'directory' | 'tables' | 'json' {
  const stats = statSync(sourcePath, { throwIfNoEntry: false });
  if (!stats) throw new Error(`${sourcePath} does not exist.`);
  if (stats.isDirectory()) return 'directory';
  return TABLES_FILE_NAME.test(sourcePath) ? 'tables' : 'json';
}

async function loadBundle(
  sourcePath: string,
  importFile: ImportFile,
): Promise<{ bundle: Bundle; baseVersion: number | undefined }> {
  const isDirectory = getSourceKind(sourcePath) === 'directory';
  const written = await (isDirectory ? readContentDirectory : readJsonObject)(sourcePath);
  const mediaRoot = isDirectory ? sourcePath : path.dirname(sourcePath);
  const { content, problems } = await importLocalMedia(written, mediaRoot, importFile);
  printWarnings(findUnknownFields(written, bundleFields));
  return { bundle: validateContent(content, problems), baseVersion: findExportedVersion(written) };
}

async function publishTables(
  services: Services,
  sourcePath: string,
  options: SourceOptions,
): Promise<void> {
  if (options.replace) throw new Error('--replace takes a content directory or a bundle’s JSON.');
  assertWithinLimit('workbook', statSync(sourcePath).size);
  const bytes = await readFile(sourcePath);
  const { change, preview } = await services
    .get(TablesService)
    .reviewFile(bytes, path.basename(sourcePath), getPublisherName(options));
  return submitChange(services, options, change, preview);
}

async function publishBundle(
  services: Services,
  sourcePath: string,
  options: SourceOptions,
): Promise<void> {
  const releases = services.get(ReleaseStore);
  const [latestVersion] = await releases.listLatestVersions(1);
  const source = await loadBundle(sourcePath, (filePath, role) =>
    services.get(MediaStore).storeFile(filePath, role),
  );
  const baseVersion = options.replace ? latestVersion : source.baseVersion;
  if (latestVersion !== undefined && !(await releases.findBundle(baseVersion))) {
    console.log(
      'This was not exported from this server, so it cannot undo a colleague’s changes. ' +
        'To discard them, add --replace.',
    );
  }
  return submitChange(services, options, { kind: 'bundle', sourcePath, ...source, baseVersion });
}

function publishSource(userPath: string, options: SourceOptions): Promise<void> {
  const sourcePath = resolveUserPath(userPath);
  const publish = getSourceKind(sourcePath) === 'tables' ? publishTables : publishBundle;
  return useServices((services) => publish(services, sourcePath, options));
}

async function checkSource(userPath: string): Promise<void> {
  const sourcePath = resolveUserPath(userPath);
  // Tables are only part of the content, so they are checked against the newest release.
  if (getSourceKind(sourcePath) === 'tables') return publishSource(userPath, { dryRun: true });

  const { bundle } = await loadBundle(sourcePath, prepareMedia);
  assertWithinLimit('bundle', Buffer.byteLength(JSON.stringify(bundle)));
  printWarnings(createPreview(undefined, bundle, new Date()).warnings);
  console.log('The content is valid.');
}

function exportRelease(userPath: string, { language }: { language: Language }): Promise<void> {
  const targetPath = resolveUserPath(userPath);
  const extension = path.extname(targetPath).toLowerCase();
  if (extension !== '.xlsx' && TABLES_FILE_NAME.test(targetPath)) {
    throw new Error(`Tables are exported as .xlsx, not as ${extension}.`);
  }
  return useServices(async (services) => {
    const bundle = await services.get(ReleaseStore).getLatestBundle();
    if (extension === '.json') {
      await writeOutputFile(targetPath, formatJson(bundle));
    } else if (extension === '.xlsx') {
      await writeOutputFile(targetPath, await writeWorkbook(bundle, language));
    } else {
      await writeContentDirectory(targetPath, bundle, services.get(MediaStore));
    }
    console.log(`Exported version ${bundle.bundleVersion} to ${targetPath}.`);
  });
}

export function addContentCommands(program: Command): void {
  program
    .command('check <path>')
    .description('check a content directory, a bundle’s JSON, a workbook or a CSV file')
    .action(checkSource);
  program
    .command('preview <path>')
    .description('show what publishing it would change')
    .action((userPath: string) => publishSource(userPath, { dryRun: true }));
  addPublishingCommand(program, 'publish <path>', 'publish it as a new release')
    .option('--replace', 'replace all content, including notices and colleagues’ changes')
    .action(publishSource);
  program
    .command('export <path>')
    .description('write the newest release as .json, as .xlsx, or else as a content directory')
    .addOption(
      new Option('--language <language>', 'of a workbook').choices(LANGUAGES).default('en'),
    )
    .action(exportRelease);
}
