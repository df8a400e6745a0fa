/** Darwin Core's separator for several values in one cell. */
const LIST_SEPARATOR = ' | ';

export function joinListCell(values: readonly string[]): string {
  return values.join(LIST_SEPARATOR);
}

export function splitListCell(cell: string): string[] {
  return cell === '' ? [] : cell.split(LIST_SEPARATOR);
}
