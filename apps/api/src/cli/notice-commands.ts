import { randomUUID } from 'node:crypto';
import { NOTICE_KINDS, type Notice, type NoticeKind } from '@raseef/shared';
import { draftNotice, editNotice, endNotice, parseDateTime } from '@raseef/shared/publishing';
import { Argument, InvalidArgumentError, type Command } from 'commander';
import { getRecord, submitRecordEdit } from './record-commands';
import { addPublishingCommand, type PublishOptions } from './services';

/** The options besides those of publishing are named after the fields of a notice. */
type NoticeOptions = PublishOptions & Partial<Notice>;

function parseTimeOption(text: string): string {
  const result = parseDateTime(text);
  if (result.ok) return result.value;
  throw new InvalidArgumentError(result.reason?.en ?? 'Enter a time such as "2027-03-25 14:30".');
}

function addFieldOptions(command: Command): Command {
  return command
    .option('--line-id <id>')
    .option('--title <text>')
    .option('--title-ar <text>')
    .option('--body <text>')
    .option('--body-ar <text>')
    .option('--starts-at <time>', 'in Cairo time', parseTimeOption)
    .option('--ends-at <time>', 'in Cairo time', parseTimeOption);
}

function postNotice(kind: NoticeKind, stationIds: string[], options: NoticeOptions): Promise<void> {
  const { as, dryRun, ...fields } = options;
  return submitRecordEdit(options, (bundle) => {
    const id = `notice-${randomUUID().slice(0, 8)}`;
    const startsAt = new Date().toISOString();
    const notice = draftNotice({ id, kind, stationIds, startsAt, ...fields }, bundle);
    return {
      collection: 'notices',
      key: id,
      record: { ...notice, title: notice.title ?? notice.titleAr },
    };
  });
}

export function addNoticeCommands(program: Command): void {
  const notice = program.command('notice').description('post, correct, extend or end a notice');
  addFieldOptions(addPublishingCommand(notice, 'post', 'post a notice, by default from now on'))
    .addArgument(new Argument('<kind>').choices(NOTICE_KINDS))
    .argument('[stationIds...]')
    .action(postNotice);
  addFieldOptions(addPublishingCommand(notice, 'edit <id>', 'correct or extend a notice'))
    .option('--station-ids <ids...>')
    .action((key: string, { as, dryRun, ...fields }: NoticeOptions) =>
      submitRecordEdit({ as, dryRun }, (bundle) => {
        const record = editNotice(getRecord(bundle, 'notices', key), fields, bundle);
        return { collection: 'notices', key, record };
      }),
    );
  addPublishingCommand(notice, 'end <id>', 'end a notice now').action(
    (key: string, options: PublishOptions) =>
      submitRecordEdit(options, (bundle) => {
        const record = endNotice(getRecord(bundle, 'notices', key), new Date());
        return { collection: 'notices', key, record };
      }),
  );
}
