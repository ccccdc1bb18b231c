import { matchesFields } from '@raseef/shared';
import type { Services } from '../services/services';
import { createRecordStore, type RecordStore } from './record-store';
import { errorEntryFields, type ErrorEntry } from './records';
import { createTaskQueue } from './task-queue';

type ErrorCode = ErrorEntry['code'];

/**
 * `detail` must be built from constants and public content only. Never pass an error's message: it
 * can quote a position or the rider's text.
 */
export type LogError = (code: ErrorCode, detail: string) => void;

const MAX_ENTRY_COUNT = 30;
const MAX_DETAIL_LENGTH = 300;

/** A bounded log that stays on the phone, newest entry first. */
export function createErrorLog({ storage, system }: Services): {
  errorLog: RecordStore<ErrorEntry>;
  logError: LogError;
} {
  const errorLog = createRecordStore<ErrorEntry>(storage, {
    name: 'errors',
    isValid: (value) => matchesFields(errorEntryFields, value),
    getId: (entry) => entry.id,
    compare: (left, right) => Date.parse(right.loggedAt) - Date.parse(left.loggedAt),
  });
  const enqueue = createTaskQueue();

  async function appendEntry(code: ErrorCode, detail: string): Promise<void> {
    const { load, save, remove, isLoaded } = errorLog.getState();
    if (!isLoaded) await load();
    // A repeated error moves to the top, so that periodic refreshes cannot evict the other entries.
    const repeatedEntry = errorLog
      .getState()
      .items.find((entry) => entry.code === code && entry.detail === detail);
    await save({
      id: repeatedEntry?.id ?? system.createUuid(),
      code,
      detail,
      loggedAt: new Date().toISOString(),
    });
    await Promise.all(errorLog.getState().items.slice(MAX_ENTRY_COUNT).map(remove));
  }

  return {
    errorLog,
    logError: (code, detail) =>
      void enqueue(() => appendEntry(code, detail.slice(0, MAX_DETAIL_LENGTH))),
  };
}
