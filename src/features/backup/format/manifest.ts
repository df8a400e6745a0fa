import * as v from 'valibot';

import { ArchiveError } from '../errors';
import { timestampSchema } from './recordSchemas';

export const FORMAT_NAME = 'dryas-backup';
/** Increase with any change that an older app would misread or drop, and keep reading every older version. */
export const FORMAT_VERSION = 1;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The fields that every version has. */
const headerSchema = v.object({ format: v.literal(FORMAT_NAME), version: v.number() });

const manifestSchema = v.object({
  ...headerSchema.entries,
  version: v.literal(FORMAT_VERSION),
  appVersion: v.string(),
  createdAt: v.pipe(
    timestampSchema,
    v.check((text) => !Number.isNaN(Date.parse(text))),
  ),
  includesMedia: v.boolean(),
  recordCounts: v.object({
    taxa: countSchema,
    observations: countSchema,
    sightings: countSchema,
    media: countSchema,
  }),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export function parseManifest(json: unknown): Manifest {
  if (!v.is(headerSchema, json)) {
    throw new ArchiveError('foreign', `The manifest's format is not "${FORMAT_NAME}".`);
  }
  if (json.version > FORMAT_VERSION) {
    throw new ArchiveError(
      'newerVersion',
      `version ${json.version} exceeds the supported version ${FORMAT_VERSION}.`,
    );
  }
  const result = v.safeParse(manifestSchema, json);
  if (!result.success)
    throw new ArchiveError('corrupt', `Invalid manifest: ${v.summarize(result.issues)}`);
  return result.output;
}
