/** The current UTC time in the format of `createdAt` and `updatedAt`. */
export function getTimestamp(): string {
  return new Date().toISOString();
}
