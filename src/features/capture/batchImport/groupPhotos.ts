import { splitIntoChunks } from '@/core/collections/splitIntoChunks';
import { getDistanceM } from '@/core/coordinates/distance';
import { MINUTE_MS } from '@/core/datetime/durations';
import { getEpochMs } from '@/core/datetime/sightingTime';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { parseExif, type PickerExif } from '@/core/media/parseExif';
import type { Position } from '@/types/position';

const MAX_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_DISTANCE_M = 50;

interface CapturePoint {
  epochMs: number | null;
  position: Position | null;
}

/**
 * Proposes one group per observation, oldest first. A photo continues a group when it is within
 * `MAX_INTERVAL_MS` of the previous photo and `MAX_DISTANCE_M` of the group's first position.
 * An item without a date, such as a video, is a group of its own, unless no item has a date.
 */
export function groupPhotos<Item extends { exif: PickerExif | null }>(
  items: readonly Item[],
): Item[][] {
  const points = items.map((item) => ({ item, ...getCapturePoint(item.exif) }));
  const datedPoints = points
    .filter(({ epochMs }) => epochMs !== null)
    .sort((first, second) => getIntervalMs(second, first));
  const groups =
    datedPoints.length > 0
      ? insertUndatedPoints(clusterPoints(datedPoints), points)
      : clusterPoints(points);
  return groups
    .map((group) => group.map(({ item }) => item))
    .flatMap((group) => splitIntoChunks(group, MAX_MEDIA_COUNT));
}

function clusterPoints<Point extends CapturePoint>(points: Point[]): Point[][] {
  const groups: Point[][] = [];
  for (const point of points) {
    const group = groups.at(-1);
    if (group && isCloseInTime(group, point) && isCloseInSpace(group, point)) group.push(point);
    else groups.push([point]);
  }
  return groups;
}

/** Each follows the group of the item selected before it, to which it most likely belongs. */
function insertUndatedPoints<Point extends CapturePoint>(
  datedGroups: Point[][],
  selectedPoints: Point[],
): Point[][] {
  const groups = [...datedGroups];
  let insertionIndex = groups.length;
  for (const point of selectedPoints) {
    if (point.epochMs === null) groups.splice(insertionIndex, 0, [point]);
    insertionIndex = groups.findIndex((group) => group.includes(point)) + 1;
  }
  return groups;
}

function getCapturePoint(exif: PickerExif | null): CapturePoint {
  const { capturedAt, utcOffsetMinutes, position } = parseExif(exif);
  if (capturedAt === null) return { epochMs: null, position };
  return { epochMs: getEpochMs({ observedAt: capturedAt, utcOffsetMinutes }), position };
}

/** Returns 0 when either point has no date. */
function getIntervalMs(start: CapturePoint, end: CapturePoint): number {
  return start.epochMs === null || end.epochMs === null ? 0 : end.epochMs - start.epochMs;
}

function isCloseInTime(group: readonly CapturePoint[], point: CapturePoint): boolean {
  return group.some((earlierPoint) => getIntervalMs(earlierPoint, point) <= MAX_INTERVAL_MS);
}

function isCloseInSpace(group: readonly CapturePoint[], { position }: CapturePoint): boolean {
  const groupPosition = group.find((point) => point.position)?.position;
  return !position || !groupPosition || getDistanceM(groupPosition, position) <= MAX_DISTANCE_M;
}
