import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { createManualPosition } from '@/features/position/positionValue';
import type { SightingPosition } from '@/types/position';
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
    const laterParts = itemIndexes
      .map((startIndex, partIndex) => group.items.slice(startIndex, itemIndexes[partIndex + 1]))
      .filter((items) => items.length > 0)
      .map((items) => ({ ...createGroup(items), assignedPosition: group.assignedPosition }));
    return [{ ...group, items: group.items.slice(0, itemIndexes[0]) }, ...laterParts];
  });
}

export function canJoinGroups(previous: BatchGroup, group: BatchGroup): boolean {
  return previous.items.length + group.items.length <= MAX_MEDIA_COUNT;
}

/** Returns `groups` unchanged when the result would exceed `MAX_MEDIA_COUNT`. */
export function joinWithPrevious(groups: BatchGroup[], groupId: string): BatchGroup[] {
  const index = groups.findIndex(({ id }) => id === groupId);
  const previous = groups[index - 1];
  const group = groups[index];
  if (!previous || !group || !canJoinGroups(previous, group)) return groups;

  const joinedGroup = {
    id: previous.id,
    items: [...previous.items, ...group.items],
    taxon: previous.taxon ?? group.taxon,
    assignedPosition: previous.assignedPosition ?? group.assignedPosition,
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

export function assignPosition(
  groups: BatchGroup[],
  groupIds: string[],
  choice: PositionChoice,
): BatchGroup[] {
  return groups.map((group) => {
    if (!groupIds.includes(group.id)) return group;
    const assignedPosition =
      choice === 'previous' ? findPreviousPosition(groups, group.id) : choice;
    return { ...group, assignedPosition };
  });
}

/** The result is a manual position, because it was not measured for the group `groupId`. */
export function findPreviousPosition(
  groups: BatchGroup[],
  groupId: string,
): SightingPosition | null {
  const index = groups.findIndex(({ id }) => id === groupId);
  for (const group of groups.slice(0, index).reverse()) {
    const { position } = getGroupSighting(group);
    if (position) return createManualPosition(position);
  }
  return null;
}
