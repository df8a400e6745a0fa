import type { Media } from '@/types/media';
import type { Observation } from '@/types/observation';
import type { Sighting } from '@/types/sighting';
import type { Taxon } from '@/types/taxon';

/** The rows that a backup holds, without their derived columns. */
export interface RecordOfType {
  taxa: Taxon;
  observations: Observation;
  sightings: Sighting;
  media: Media;
}

export type RecordType = keyof RecordOfType;
export type NotebookRecords = { [Type in RecordType]: RecordOfType[Type][] };
export type RecordCounts = Record<RecordType, number>;

export const RECORD_TYPES: readonly RecordType[] = ['taxa', 'observations', 'sightings', 'media'];

export function sumRecordCounts(counts: RecordCounts): number {
  return RECORD_TYPES.reduce((sum, type) => sum + counts[type], 0);
}

export async function collectRecords(
  readRecords: <Type extends RecordType>(type: Type) => Promise<RecordOfType[Type][]>,
): Promise<NotebookRecords> {
  return {
    taxa: await readRecords('taxa'),
    observations: await readRecords('observations'),
    sightings: await readRecords('sightings'),
    media: await readRecords('media'),
  };
}
