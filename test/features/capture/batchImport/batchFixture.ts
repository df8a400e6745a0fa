import { getPositionNorth } from '@test/support/getPositionNorth';

const START_TIME = Date.UTC(2026, 5, 13, 9);

/** A photo taken `minutes` after 13 June, 09:00, and `distanceM` north of the fix. Null omits a tag. */
export function buildPhoto(minutes: number | null, distanceM: number | null = 1000) {
  const position = distanceM === null ? null : getPositionNorth(distanceM);
  const date = minutes === null ? null : new Date(START_TIME + minutes * 60_000);
  return {
    exif: {
      DateTimeOriginal: date?.toISOString().slice(0, 19),
      GPSLatitude: position?.lat,
      GPSLongitude: position?.lon,
    },
  };
}
