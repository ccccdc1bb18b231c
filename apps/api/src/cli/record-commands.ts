import path from 'node:path';
import {
  COLLECTION_NAMES,
  collectionFields,
  getRecordKey,
  type Bundle,
  type CollectionName,
  type CollectionRecord,
} from '@raseef/shared';
import {
  getRecordLabel,
  PublishingError,
  type JsonRecord,
  type RecordChange,
} from '@raseef/shared/publishing';
import { Argument, type Command } from 'commander';
import { MediaStore } from '../modules/media/media-store';
import { ReleaseStore } from '../modules/releases/release-store';
import { findExportedVersion, readJsonObject, resolveUserPath } from './json-files';
import { importLocalMedia } from './local-media';
import { printWarnings } from './output';
import {
  addPublishingCommand,
  submitChange,
  useServices,
  type PublishOptions,
  type Services,
} from './services';
import { findUnknownFields } from './unknown-fields';

type RecordEdit = Omit<RecordChange, 'kind'>;

export function getRecord<Name extends CollectionName>(
  bundle: Bundle,
  collection: Name,
  key: string,
): CollectionRecord<Name> {
  const records: CollectionRecord[] = bundle[collection];
  const record = records.find((candidate) => getRecordKey(candidate) === key);
  if (!record) throw new Error(`${collection} has no record with the id "${key}".`);
  return record as CollectionRecord<Name>;
}

/** Submits the edit that `createEdit` makes. Its base is the newest release, unless it sets one. */
export function submitRecordEdit(
  options: PublishOptions,
  createEdit: (bundle: Bundle, services: Services) => RecordEdit | Promise<RecordEdit>,
): Promise<void> {
  return useServices(async (services) => {
    const bundle = await services.get(ReleaseStore).getLatestBundle();
    const edit = await createEdit(bundle, services);
    await submitChange(services, options, {
      kind: 'record',
      baseVersion: bundle.bundleVersion,
      ...edit,
    });
  });
}

function showRecords(collection: CollectionName, key: string | undefined): Promise<void> {
  return useServices(async (services) => {
    const bundle = await services.get(ReleaseStore).getLatestBundle();
    if (key !== undefined) {
      const record = getRecord(bundle, collection, key);
      console.log(JSON.stringify({ bundleVersion: bundle.bundleVersion, ...record }, null, 2));
      return;
    }
    for (const record of bundle[collection]) {
      console.log(`${getRecordKey(record)}\t${getRecordLabel(collection, record, bundle, 'en')}`);
    }
  });
}

async function putRecord(
  collection: CollectionName,
  userPath: string,
  options: PublishOptions,
): Promise<void> {
  const filePath = resolveUserPath(userPath);
  const { bundleVersion, ...written } = await readJsonObject(filePath);
  printWarnings(findUnknownFields(written, collectionFields[collection]));
  await submitRecordEdit(options, async (_bundle, services) => {
    const { content, problems } = await importLocalMedia(
      { [collection]: [written] },
      path.dirname(filePath),
      (mediaPath, role) => services.get(MediaStore).storeFile(mediaPath, role),
    );
    if (problems.length > 0) throw new PublishingError('invalidContent', problems);
    const [record = null] = content[collection] as JsonRecord[];
    const key = getRecordKey(written as CollectionRecord);
    return { collection, key, record, baseVersion: findExportedVersion({ bundleVersion }) };
  });
}

function removeRecord(
  collection: CollectionName,
  key: string,
  options: PublishOptions,
): Promise<void> {
  return submitRecordEdit(options, (bundle) => ({
    collection,
    key: getRecordKey(getRecord(bundle, collection, key)),
    record: null,
  }));
}

export function addRecordCommands(program: Command): void {
  const collectionArgument = new Argument('<collection>').choices(COLLECTION_NAMES);
  program
    .command('show')
    .description('list a collection, or print one record as JSON')
    .addArgument(collectionArgument)
    .argument('[id]')
    .action(showRecords);
  addPublishingCommand(program, 'put', 'add or replace one record, with the files that it names')
    .addArgument(collectionArgument)
    .argument('<file>')
    .action(putRecord);
  addPublishingCommand(program, 'remove', 'remove one record')
    .addArgument(collectionArgument)
    .argument('<id>')
    .action(removeRecord);
}
