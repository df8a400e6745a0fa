import { changeObservedAt } from '@/core/datetime/sightingTime';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { createManualPosition } from '@/features/position/positionValue';
import { convertToSightingInput } from '@/features/sighting/sightingForm';
import type { SightingPosition } from '@/types/position';
import type { SightingInput } from '@/types/sighting';
import type { TaxonSummary } from '@/types/taxon';

import { type BatchGroup, createGroup, getGroupSighting } from './batchGroup';

/** `previous` stands for the position of the closest earlier group that has one. */
export type PositionChoice = SightingPosition | 'previous';

/** Starts a new group at each of the ascending `itemIndexes`. Only the first part keeps the taxon. */
export function splitGroup(
  groups: BatchGroup[],
  groupId: string,
  itemIndexes: number[],
): BatchGroup[] {
  return groups.flatMap((group) => {
    if (group.id !== groupId) return group;
    const { assignedPosition, assignedTime } = group;
    const laterParts = itemIndexes
      .map((startIndex, partIndex) => group.items.slice(startIndex, itemIndexes[partIndex + 1]))
      .filter((items) => items.length > 0)
      .map((items) => ({ ...createGroup(items), assignedPosition, assignedTime }));
    return [{ ...group, items: group.items.slice(0, itemIndexes[0]) }, ...laterParts];
  });
}

export function canJoinGroups(previous: BatchGroup, group: BatchGroup): boolean {
  return previous.items.length + group.items.length <= MAX_MEDIA_COUNT;
}

/** Returns `groups` unchanged when the result would exceed `MAX_MEDIA_COUNT`. */
export function joinPreviousGroup(groups: BatchGroup[], groupId: string): BatchGroup[] {
  const index = groups.findIndex(({ id }) => id === groupId);
  const previous = groups[index - 1];
  const group = groups[index];
  if (!previous || !group || !canJoinGroups(previous, group)) return groups;

  const joinedGroup = {
    id: previous.id,
    items: [...previous.items, ...group.items],
    taxon: previous.taxon ?? group.taxon,
    assignedPosition: previous.assignedPosition ?? group.assignedPosition,
    assignedTime: previous.assignedTime ?? group.assignedTime,
  };
  return [...groups.slice(0, index - 1), joinedGroup, ...groups.slice(index + 1)];
}

export function assignTaxon(
  groups: BatchGroup[],
  groupId: string,
  taxon: TaxonSummary | null,
): BatchGroup[] {
  return groups.map((group) => (group.id === groupId ? { ...group, taxon } : group));
}

export function assignTime(
  groups: BatchGroup[],
  groupId: string,
  observedAt: string,
): BatchGroup[] {
  return groups.map((group) =>
    group.id === groupId
      ? { ...group, assignedTime: changeObservedAt(getGroupSighting(group), observedAt) }
      : group,
  );
}

export function assignPosition(
  groups: BatchGroup[],
  groupIds: string[],
  choice: PositionChoice,
): BatchGroup[] {
  return groups.map((group) => {
    if (!groupIds.includes(group.id)) return group;
    if (choice !== 'previous') return { ...group, assignedPosition: choice };
    const previous = findPreviousSighting(groups, group.id);
    // The copy is a manual position, because it was not measured for this group.
    return { ...group, assignedPosition: previous && createManualPosition(previous) };
  });
}

/** The sighting of the closest group before `groupId` that has a position. */
export function findPreviousSighting(groups: BatchGroup[], groupId: string): SightingInput | null {
  const index = groups.findIndex(({ id }) => id === groupId);
  for (const group of groups.slice(0, index).reverse()) {
    const sighting = convertToSightingInput(getGroupSighting(group));
    if (sighting) return sighting;
  }
  return null;
}
