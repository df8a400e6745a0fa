import { MAX_VIDEO_SECONDS } from '@/core/media/limits';
import { parseExif, type PhotoMetadata } from '@/core/media/parseExif';
import type { MediaSelection, PickedMedia } from '@/services/mediaPicker';

/** Why parts of a selection were not imported. */
export interface ImportProblems {
  tooLongFileNames: string[];
  unreadableFileNames: string[];
  /** The `maxCount` that the selection exceeded, or null. */
  exceededLimit: number | null;
  isStorageFull: boolean;
  isPositionRedacted: boolean;
}

export interface ValidatedSelection {
  items: PickedMedia[];
  problems: ImportProblems;
}

/** Keeps the first `maxCount` items that are photos or short enough videos. */
export function validateSelection(selection: MediaSelection, maxCount: number): ValidatedSelection {
  const allowedItems = selection.items.filter((item) => !isTooLong(item));
  const items = allowedItems.slice(0, maxCount);
  const lacksPosition = items.some(
    ({ kind, exif }) => kind === 'photo' && !parseExif(exif).position,
  );
  return {
    items,
    problems: {
      tooLongFileNames: selection.items.filter(isTooLong).map((item) => item.fileName),
      unreadableFileNames: selection.unsupportedFileNames,
      exceededLimit: allowedItems.length > maxCount ? maxCount : null,
      isStorageFull: false,
      isPositionRedacted: selection.isPositionRedacted && lacksPosition,
    },
  };
}

/** The metadata of the first item with a position, else of the first with a time. */
export function getSelectionMetadata(items: readonly PickedMedia[]): PhotoMetadata {
  const candidates = items.map((item) => parseExif(item.exif));
  return (
    candidates.find((item) => item.position) ??
    candidates.find((item) => item.capturedAt) ??
    parseExif(null)
  );
}

/** Compares whole seconds, because a recording that was capped at 60 s runs a few frames longer. */
function isTooLong({ durationMs }: PickedMedia): boolean {
  return durationMs !== null && Math.round(durationMs / 1000) > MAX_VIDEO_SECONDS;
}
