import { appendNames } from '@/core/observation/appendContent';
import type { Database } from '@/db/database';
import { mergeContent } from '@/db/observations/mergeContent';
import { getObservation } from '@/db/observations/observationQueries';
import {
  createObservation,
  deleteObservation,
  updateObservation,
} from '@/db/observations/observationWrites';
import { addSighting } from '@/db/sightings/sightingWrites';
import { getTaxon } from '@/db/taxa/taxonQueries';
import { convertToSightingInput } from '@/features/sighting/sightingForm';
import type { ObservationDetail } from '@/types/observation';
import type { SightingInput } from '@/types/sighting';

import type { Draft, DraftContent } from './draft';
import { deleteDraftAfter, type DraftStorage, writeDraft } from './draftStorage';
import { rebaseDraft } from './editDraft';
import { assertMediaLimit } from '../media/mediaLimit';

/** Creates the draft's observation, or updates it when the draft is an edit. Returns its id. */
export function saveDraft(storage: DraftStorage, draft: Draft): Promise<string> {
  return deleteDraftAfter(storage, draft, async (transaction) => {
    if (draft.base) {
      const edit = rebaseDraft(draft, await requireObservation(transaction, draft.id));
      await updateObservation(transaction, draft.id, await resolveContent(transaction, edit));
      return draft.id;
    }
    const content = await resolveContent(transaction, draft);
    return (await createObservation(transaction, content, requireSighting(draft))).observationId;
  });
}

/** Appends the draft's sighting, media, names and notes. Throws `MediaLimitError`. */
export function addDraftToObservation(
  storage: DraftStorage,
  draft: Draft,
  observationId: string,
): Promise<string> {
  return deleteDraftAfter(storage, draft, async (transaction) => {
    const observation = await requireObservation(transaction, observationId);
    const content = mergeContent(observation, await resolveContent(transaction, draft));
    assertMediaLimit(content.media.length);
    await updateObservation(transaction, observationId, content);
    await addSighting(transaction, observationId, requireSighting(draft));
    return observationId;
  });
}

/** Turns the observation that `saveDraft` created back into `draft`. Deletes no file. */
export async function undoSaveDraft(
  database: Database,
  draft: Draft,
  observationId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await deleteObservation(transaction, observationId);
    await writeDraft(transaction, draft);
  });
}

async function resolveContent(database: Database, draft: Draft): Promise<DraftContent> {
  // The taxon may have been deleted while the draft was stored.
  const taxon = draft.taxonId === null ? null : await getTaxon(database, draft.taxonId);
  return {
    taxonId: taxon?.id ?? null,
    commonNames: appendNames(draft.commonNames, [draft.pendingName]),
    notesMd: draft.notesMd,
    media: draft.media,
  };
}

async function requireObservation(
  database: Database,
  observationId: string,
): Promise<ObservationDetail> {
  const observation = await getObservation(database, observationId);
  if (!observation) throw new Error(`observationId ${observationId} does not exist.`);
  return observation;
}

function requireSighting(draft: Draft): SightingInput {
  const sighting = draft.sighting && convertToSightingInput(draft.sighting);
  if (!sighting) throw new Error(`Draft ${draft.id} has no position.`);
  return sighting;
}
