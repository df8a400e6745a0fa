import { capitalizeText } from '@/core/text/capitalizeText';
import { collapseWhitespace } from '@/core/text/whitespace';

/** The search field does not capitalize, but a scientific name starts with a capital. */
export function formatTypedName(query: string): string {
  return capitalizeText(collapseWhitespace(query));
}
