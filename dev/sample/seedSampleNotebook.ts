import { getSightingTime } from '@/core/datetime/sightingTime';
import type { Database } from '@/db/database';
import { createObservation } from '@/db/observations/observationWrites';
import { addSighting } from '@/db/sightings/sightingWrites';
import { listTaxa } from '@/db/taxa/taxonQueries';
import type { FileSystem } from '@/services/fileSystem';
import type { SightingInput } from '@/types/sighting';
import type { Taxon } from '@/types/taxon';

import { copySampleImage } from './copySampleImage';
import { resolveSampleTime } from './resolveSampleTime';
import { SAMPLE_OBSERVATIONS } from './sampleObservations';
import { SITES } from './sites';
import type { SampleObservation, SampleSighting } from './types';

interface SeedOptions {
  database: Database;
  fileSystem: FileSystem;
  now: Date;
}

const ACCURACY_M_BY_SOURCE = { gps: 6, exif: 12, manual: null };

/** `database` must already contain the starter tree. */
export async function seedSampleNotebook(options: SeedOptions): Promise<void> {
  const taxa = await listTaxa(options.database);
  for (const sample of SAMPLE_OBSERVATIONS) {
    const taxonId = sample.species === null ? null : getTaxonId(taxa, sample.species);
    await seedObservation(options, sample, taxonId);
  }
}

function getTaxonId(taxa: readonly Taxon[], species: string): string {
  const taxon = taxa.find(({ name }) => name === species);
  if (!taxon) throw new Error(`species "${species}" is not in the starter tree.`);
  return taxon.id;
}

async function seedObservation(
  { database, fileSystem, now }: SeedOptions,
  sample: SampleObservation,
  taxonId: string | null,
): Promise<void> {
  const { images = [], commonNames = [], notesMd = '' } = sample;
  const [firstSighting, ...otherSightings] = sample.sightings;
  const media = await Promise.all(images.map((name) => copySampleImage(fileSystem, name)));
  const { observationId } = await createObservation(
    database,
    { taxonId, commonNames, notesMd, media },
    createSightingInput(firstSighting, now),
  );
  for (const sighting of otherSightings) {
    await addSighting(database, observationId, createSightingInput(sighting, now));
  }
}

function createSightingInput(sample: SampleSighting, now: Date): SightingInput {
  const { site, source = 'gps', count = null, note = null } = sample;
  return {
    ...getSightingTime(resolveSampleTime(sample, now)),
    ...SITES[site],
    source,
    accuracyM: ACCURACY_M_BY_SOURCE[source],
    individualCount: count,
    note,
  };
}
