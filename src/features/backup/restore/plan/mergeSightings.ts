import type { Sighting } from '@/types/sighting';

import { applyChangesUntilStable, isNewOrNewer } from './changes';
import { createChildRows } from './childRows';

interface MergedSightings {
  sightings: Sighting[];
  /** Local sightings that the backup moves away from an observation that has no other. */
  retainedSightings: Sighting[];
  /** For each backup observation that is left without a sighting, an observation that has one of them. */
  substituteIds: ReadonlyMap<string, string>;
}

export function mergeSightings(
  localSightings: readonly Sighting[],
  backupSightings: readonly Sighting[],
): MergedSightings {
  const rows = createChildRows(localSightings);
  const idsByImportKey = new Map<string | null, string>();
  for (const { importKey, id } of localSightings) {
    if (importKey !== null) idsByImportKey.set(importKey, id);
  }

  /** Two imports of one source row have different ids and the same `importKey`. */
  function findCounterpart({ id, importKey }: Sighting): Sighting | undefined {
    return rows.getRow(idsByImportKey.get(importKey) ?? id);
  }

  const rejectedSightings = applyChangesUntilStable(backupSightings, (backupSighting) => {
    const local = findCounterpart(backupSighting);
    const sighting = local ? selectVersion(local, backupSighting) : backupSighting;
    const isMove = local && local.observationId !== sighting.observationId;
    if (isMove && rows.countRows(local.observationId) === 1) return false;
    if (sighting !== local) rows.putRow(sighting);
    return true;
  });

  // Only the move is skipped: a corrected position, date or note still applies.
  const retainedSightings = rejectedSightings.flatMap((backupSighting) => {
    const local = findCounterpart(backupSighting);
    if (!local) return [];
    return { ...selectVersion(local, backupSighting), observationId: local.observationId };
  });
  retainedSightings.forEach(rows.putRow);

  const substituteIds = new Map<string, string>();
  for (const backupSighting of backupSightings) {
    if (rows.countRows(backupSighting.observationId) > 0) continue;
    const counterpart = findCounterpart(backupSighting);
    if (counterpart) substituteIds.set(backupSighting.observationId, counterpart.observationId);
  }

  return { sightings: rows.listRows(), retainedSightings, substituteIds };
}

function selectVersion(local: Sighting, backup: Sighting): Sighting {
  if (local.id === backup.id) {
    const importKey = local.importKey ?? backup.importKey;
    return isNewOrNewer(backup, local) ? { ...backup, importKey } : local;
  }

  // An import is not an edit: a later import of the source row must not undo a correction.
  const isNewerEdit = isEdited(backup) && (!isEdited(local) || isNewOrNewer(backup, local));
  return isNewerEdit ? { ...backup, id: local.id, observationId: local.observationId } : local;
}

function isEdited({ createdAt, updatedAt }: Sighting): boolean {
  return updatedAt > createdAt;
}
