import { isUtf8 } from 'node:buffer';
import { createUnreadableFileError } from '@raseef/shared/publishing';
import { TABLE_TEXTS } from './table-texts';

/** Drops a byte order mark. UTF-16 text can be valid UTF-8, but is full of zero bytes. */
export function decodeUtf8(bytes: Buffer): string {
  if (!isUtf8(bytes) || bytes.includes(0)) throw createUnreadableFileError(TABLE_TEXTS.notUtf8);
  return new TextDecoder().decode(bytes);
}
