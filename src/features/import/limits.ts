export const MAX_FILE_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Every new sighting is in memory until it is written, and 100 MB of short rows would not fit. */
export const MAX_ROW_COUNT = 500_000;

/** In characters. It keeps every imported record within the size limit of a backup entry. */
export const MAX_ROW_LENGTH = 1024 * 1024;
