import { COLLECTION_NAMES } from '@raseef/shared';
import { TABLE_NAMES, type ContentChange } from '@raseef/shared/publishing';
import { z } from 'zod';

export const versionSchema = z.int().nonnegative();

// Only the envelope is declared here: `parseBundle` checks the records.
const recordSchema = z.record(z.string(), z.unknown());

export const changeSchema: z.ZodType<ContentChange> = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('record'),
    baseVersion: versionSchema,
    collection: z.enum(COLLECTION_NAMES),
    key: z.string().min(1),
    record: recordSchema.nullable(),
  }),
  z.object({
    kind: z.literal('tables'),
    baseVersion: versionSchema,
    tables: z.partialRecord(z.enum(TABLE_NAMES), z.array(recordSchema)),
  }),
  z.object({
    kind: z.literal('restore'),
    baseVersion: versionSchema.optional(),
    version: versionSchema,
  }),
  z.object({
    kind: z.literal('bundle'),
    baseVersion: versionSchema.optional(),
    bundle: recordSchema,
  }),
]);
