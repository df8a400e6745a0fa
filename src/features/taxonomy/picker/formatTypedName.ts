/** The search field does not capitalize, but a scientific name starts with a capital. */
export function formatTypedName(query: string): string {
  return query.charAt(0).toUpperCase() + query.slice(1).replace(/\s+/g, ' ');
}
