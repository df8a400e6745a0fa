import { getSightingTime } from './sightingTime';

/** Older than every edit, so a restore prefers any other version of the row. */
export const EPOCH_TIMESTAMP = new Date(0).toISOString();

/** The current UTC time in the format of `createdAt` and `updatedAt`. */
export function getTimestamp(): string {
  return new Date().toISOString();
}

/** What the device's clock read at `timestamp`, in the format of `observedAt`. */
export function convertToLocalTime(timestamp: string): string {
  return getSightingTime(new Date(timestamp)).observedAt;
}

/** The current local time, as in `2026-06-14-071205`. */
export function getFileNameTimestamp(): string {
  return getSightingTime().observedAt.replace('T', '-').replaceAll(':', '');
}
