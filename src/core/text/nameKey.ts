/** Two names are the same name when their keys are equal. */
export function createNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
