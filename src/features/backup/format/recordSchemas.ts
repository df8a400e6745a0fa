import * as v from 'valibot';

import { positionSchema } from '@/core/coordinates/positionSchema';
import { parseObservedAt } from '@/core/datetime/observedAt';
import type { RecordOfType, RecordType } from '@/db/backup/notebookRecords';
import { MEDIA_KINDS } from '@/types/media';
import { POSITION_SOURCES } from '@/types/position';
import { LANGUAGES } from '@/types/settings';
import { RANKS } from '@/types/taxon';

import { ArchiveError } from '../errors';

// These schemas must accept every row that the app can store, or its backup could not be restored.
// They therefore repeat the database's constraints and none of the forms' stricter rules.

/** One fixed-width form, because timestamps are compared as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
);

const idSchema = v.pipe(v.string(), v.nonEmpty());

const RECORD_SCHEMAS: { [Type in RecordType]: v.GenericSchema<unknown, RecordOfType[Type]> } = {
  taxa: v.object({
    id: idSchema,
    parentId: v.nullable(idSchema),
    name: v.pipe(v.string(), v.regex(/\S/)),
    rank: v.picklist(RANKS),
    commonNames: v.record(v.picklist(LANGUAGES), v.string()),
    isStarter: v.boolean(),
    externalKey: v.nullable(v.string()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  observations: v.object({
    id: idSchema,
    taxonId: v.nullable(idSchema),
    commonNames: v.array(v.string()),
    notesMd: v.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  sightings: v.object({
    id: idSchema,
    observationId: idSchema,
    observedAt: v.pipe(
      v.string(),
      v.check((text) => parseObservedAt(text) !== null),
    ),
    utcOffsetMinutes: v.nullable(v.number()),
    ...positionSchema.entries,
    accuracyM: v.nullable(v.pipe(v.number(), v.gtValue(0))),
    source: v.picklist(POSITION_SOURCES),
    individualCount: v.nullable(v.pipe(v.number(), v.gtValue(0))),
    note: v.nullable(v.string()),
    importKey: v.nullable(v.string()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  media: v.object({
    id: idSchema,
    observationId: idSchema,
    kind: v.picklist(MEDIA_KINDS),
    fileUri: v.string(),
    thumbUri: v.string(),
    sortIndex: v.pipe(v.number(), v.integer()),
    exifLat: v.nullable(v.number()),
    exifLon: v.nullable(v.number()),
    savedToLibrary: v.boolean(),
    updatedAt: timestampSchema,
  }),
};

export function parseRecords<Type extends RecordType>(
  type: Type,
  json: unknown,
): RecordOfType[Type][] {
  const schema: v.GenericSchema<unknown, RecordOfType[Type]> = RECORD_SCHEMAS[type];
  const result = v.safeParse(v.array(schema), json, { abortEarly: true });
  if (!result.success)
    throw new ArchiveError('corrupt', `Invalid ${type}: ${v.summarize(result.issues)}`);
  return result.output;
}
