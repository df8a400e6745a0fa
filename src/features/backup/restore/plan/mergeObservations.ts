import { appendNames, appendNotes } from '@/core/observation/appendContent';
import type { Observation } from '@/types/observation';

import { indexRowsById, isNewOrNewer } from './changes';

interface SubstituteIds {
  taxa: ReadonlyMap<string, string>;
  observations: ReadonlyMap<string, string>;
}

export function mergeObservations(
  localObservations: readonly Observation[],
  backupObservations: readonly Observation[],
  substituteIds: SubstituteIds,
): Map<string, Observation> {
  const observationsById = indexRowsById(localObservations);
  const appendedContents: { targetId: string; source: Observation }[] = [];

  for (const backupObservation of backupObservations) {
    const { id, taxonId } = backupObservation;
    const observation = {
      ...backupObservation,
      taxonId: taxonId && (substituteIds.taxa.get(taxonId) ?? taxonId),
    };
    const targetId = substituteIds.observations.get(id);
    if (targetId !== undefined) {
      appendedContents.push({ targetId, source: observation });
    } else if (isNewOrNewer(observation, observationsById.get(id))) {
      observationsById.set(id, observation);
    }
  }

  // Last, because a newer version of the target would overwrite the appended content.
  for (const { targetId, source } of appendedContents) {
    const target = observationsById.get(targetId);
    if (target) observationsById.set(targetId, appendMissingContent(target, source));
  }
  return observationsById;
}

/** Returns `target` itself when it already has the content of `source`. */
function appendMissingContent(target: Observation, source: Observation): Observation {
  const taxonId = target.taxonId ?? source.taxonId;
  const commonNames = appendNames(target.commonNames, source.commonNames);
  const hasNotes = target.notesMd.includes(source.notesMd.trim());
  if (hasNotes && taxonId === target.taxonId && commonNames.length <= target.commonNames.length) {
    return target;
  }
  const notesMd = hasNotes ? target.notesMd : appendNotes(target.notesMd, source.notesMd);
  return { ...target, taxonId, commonNames, notesMd };
}
