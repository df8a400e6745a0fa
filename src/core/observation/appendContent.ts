import { createNameKey } from '@/core/text/nameKey';

/** Trims the added names, and skips blank ones and those that differ only in case from another. */
export function appendNames(names: readonly string[], addedNames: readonly string[]): string[] {
  const allNames = [...names];
  for (const name of addedNames.map((addedName) => addedName.trim())) {
    const isDuplicate = allNames.some((other) => createNameKey(other) === createNameKey(name));
    if (name !== '' && !isDuplicate) allNames.push(name);
  }
  return allNames;
}

/** Makes `addedNotes` a new paragraph. */
export function appendNotes(notes: string, addedNotes: string): string {
  if (addedNotes.trim() === '' || addedNotes.trim() === notes.trim()) return notes;
  return notes.trim() === '' ? addedNotes : `${notes.trimEnd()}\n\n${addedNotes}`;
}
