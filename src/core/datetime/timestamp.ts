/** Older than every edit, so a restore prefers any other version of the row. */
export const EPOCH_TIMESTAMP = new Date(0).toISOString();

/** The current UTC time in the format of `createdAt` and `updatedAt`. */
export function getTimestamp(): string {
  return new Date().toISOString();
}
