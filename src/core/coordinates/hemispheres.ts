/** Replaces upper-case English, German, French and Italian names with N, S, E and W. */
export function abbreviateHemispheres(text: string): string {
  return text
    .replace(/NORTH|NORD/, 'N')
    .replace(/SOUTH|S[UÜ]D/, 'S')
    .replace(/WEST|OUEST|OVEST/, 'W')
    .replace(/EAST|OST|EST/, 'E');
}

/** The parser reads O as the German "Ost". In French and Italian text it means west. */
export function replaceLetterOWithW(text: string): string {
  return text.replace(/(^|[^a-z])o(?![a-z])/gi, '$1W');
}
