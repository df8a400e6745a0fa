import * as v from 'valibot';

import type { Database } from '@/db/database';
import { deleteDraftRow, type DraftRow, getDraftRow, upsertDraftRow } from '@/db/drafts/draftRows';
import { findUnreferencedUris } from '@/db/media/mediaReferences';
import { getObservation } from '@/db/observations/observationQueries';
import type { FileSystem } from '@/services/fileSystem';
import { resolveMediaUri } from '@/services/mediaFiles';

import { type Draft, draftSchema, listDraftUris } from './draft';
import { createEditDraft, rebaseDraft } from './editDraft';

/** Increment when `draftSchema` changes incompatibly, and convert older rows in `parseDraftRow`. */
const DRAFT_VERSION = 1;

const payloadSchema = v.pipe(v.string(), v.parseJson(), draftSchema);

export interface DraftStorage {
  database: Database;
  fileSystem: FileSystem;
}

export class UnreadableDraftError extends Error {
  constructor({ id, version }: DraftRow) {
    super(`Draft ${id} (version ${version}) is not a valid version ${DRAFT_VERSION} draft.`);
  }
}

/** Returns null for a damaged row and for a row from a newer version of the app. */
export function parseDraftRow({ version, payload }: DraftRow): Draft | null {
  const result = v.safeParse(payloadSchema, payload);
  return version === DRAFT_VERSION && result.success ? result.output : null;
}

export async function writeDraft(database: Database, draft: Draft): Promise<void> {
  await upsertDraftRow(database, {
    id: draft.id,
    version: DRAFT_VERSION,
    payload: JSON.stringify(draft),
  });
}

/**
 * Returns the stored draft with `id`, else a new edit of the observation with `id`, else null.
 * Throws `UnreadableDraftError`, so that an unreadable row is never overwritten.
 */
export async function loadDraft(
  database: Database,
  id: string,
): Promise<{ draft: Draft; isStored: boolean } | null> {
  const row = await getDraftRow(database, id);
  const observation = await getObservation(database, id);
  if (!row) return observation && { draft: createEditDraft(observation), isStored: false };

  const draft = parseDraftRow(row);
  if (!draft) throw new UnreadableDraftError(row);
  return { draft: rebaseDraft(draft, observation), isStored: true };
}

export async function discardDraft(storage: DraftStorage, draft: Draft): Promise<void> {
  await deleteDraftAfter(storage, draft, async () => undefined);
}

/**
 * Runs `writeRows` and deletes the draft in one transaction. After the commit, deletes those of the
 * draft's files that no observation uses.
 */
export async function deleteDraftAfter<Result>(
  { database, fileSystem }: DraftStorage,
  draft: Draft,
  writeRows: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const { result, unusedUris } = await database.transaction(async (transaction) => {
    const writeResult = await writeRows(transaction);
    await deleteDraftRow(transaction, draft.id);
    return {
      result: writeResult,
      unusedUris: await findUnreferencedUris(transaction, listDraftUris(draft)),
    };
  });
  // A file that cannot be deleted is left to `cleanUpMediaFiles`.
  await Promise.allSettled(
    unusedUris.map((uri) => fileSystem.deleteFile(resolveMediaUri(fileSystem, uri))),
  );
  return result;
}
