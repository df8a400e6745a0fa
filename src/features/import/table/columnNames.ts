import { foldText } from '@/core/text/foldText';
import { collapseWhitespace } from '@/core/text/whitespace';

/** `Geogr. Länge (E)` becomes `geogrlangee`. */
export function createColumnKey(columnName: string): string {
  return foldText(columnName).replace(/[^a-z0-9]/g, '');
}

/** A mapping refers to columns by name, so blank and repeated names get their column number. */
export function createColumnNames(headerCells: readonly string[]): string[] {
  const seenNames = new Set(['']);
  return headerCells.map((cell, index) => {
    const name = collapseWhitespace(cell);
    const uniqueName = seenNames.has(name) ? `${name} (${index + 1})`.trim() : name;
    seenNames.add(uniqueName);
    return uniqueName;
  });
}

/** Prefers the exact name to one that differs in case, accents or punctuation. -1 when absent. */
export function findColumnIndex(columnNames: readonly string[], columnName: string): number {
  if (columnNames.includes(columnName)) return columnNames.indexOf(columnName);
  const key = createColumnKey(columnName);
  return key === '' ? -1 : columnNames.findIndex((name) => createColumnKey(name) === key);
}
