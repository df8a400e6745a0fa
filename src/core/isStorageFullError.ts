/** SQLite, Android (errno) and iOS (Foundation) each word this failure differently. */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space|Code=640/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // Drizzle's wrapper quotes the statement's parameters, so only the root cause is reliable.
  return error.cause instanceof Error
    ? isStorageFullError(error.cause)
    : STORAGE_FULL_PATTERN.test(error.message);
}
