import { splitIntoChunks } from '@/core/collections/splitIntoChunks';
import { getDistanceM } from '@/core/coordinates/distance';
import { getEpochMs } from '@/core/datetime/sightingTime';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { parseExif, type PickerExif } from '@/core/media/parseExif';
import type { Position } from '@/types/position';

const MAX_INTERVAL_MS = 2 * 60_000;
const MAX_DISTANCE_M = 50;

interface CapturePoint {
  epochMs: number | null;
  position: Position | null;
}

/**
 * Proposes one group per find, oldest first. A photo continues a group when it was taken within
 * `MAX_INTERVAL_MS` of the previous photo and `MAX_DISTANCE_M` of the group's first position.
 * Items without a date, such as videos, come last and are separated by distance only.
 */
export function groupPhotos<Item extends { exif: PickerExif | null }>(
  items: readonly Item[],
): Item[][] {
  const points = items.map((item) => ({ item, ...getCapturePoint(item.exif) }));
  points.sort((first, second) => getSortKey(first) - getSortKey(second));

  const groups: (typeof points)[] = [];
  for (const point of points) {
    const group = groups.at(-1);
    if (group && isCloseInTime(group, point) && isCloseInSpace(group, point)) group.push(point);
    else groups.push([point]);
  }
  return groups
    .map((group) => group.map(({ item }) => item))
    .flatMap((group) => splitIntoChunks(group, MAX_MEDIA_COUNT));
}

function getCapturePoint(exif: PickerExif | null): CapturePoint {
  const { capturedAt, utcOffsetMinutes, position } = parseExif(exif);
  if (capturedAt === null) return { epochMs: null, position };
  return { epochMs: getEpochMs({ observedAt: capturedAt, utcOffsetMinutes }), position };
}

function getSortKey({ epochMs }: CapturePoint): number {
  return epochMs ?? Number.MAX_SAFE_INTEGER;
}

function isCloseInTime(group: readonly CapturePoint[], { epochMs }: CapturePoint): boolean {
  const previousEpochMs = group.at(-1)?.epochMs ?? null;
  if (epochMs === null || previousEpochMs === null) return epochMs === previousEpochMs;
  return epochMs - previousEpochMs <= MAX_INTERVAL_MS;
}

function isCloseInSpace(group: readonly CapturePoint[], { position }: CapturePoint): boolean {
  const groupPosition = group.find((point) => point.position)?.position;
  return !position || !groupPosition || getDistanceM(groupPosition, position) <= MAX_DISTANCE_M;
}
