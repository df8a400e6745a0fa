import { createColumnKey } from './columnNames';
import type { ColumnMapping, MappableField } from './fields';

/**
 * Column keys (see `createColumnKey`) in English, German, French and Italian. A field's earlier
 * patterns take precedence.
 */
const COLUMN_HINTS: [MappableField, ...RegExp[]][] = [
  [
    'scientificName',
    /scientifi|wissenschaft|wissname|latein|latin(o|name)?$|^(sci|lat)name$|^(art|name|nome?)(lat|wiss)$/,
    /^taxon(name)?$/,
  ],
  [
    'commonName',
    /commonname|verna[ck]|englishname|deutsch|trivialname|nom(commun|francais)|nome(comune|italiano|volgare)/,
  ],
  [
    'date',
    /^(date|datum|data)$/,
    /^(event|obs|observation|sighting)date|^observed(on|at)|(fund|beobachtungs)datum/,
    /^dat(e|um)|^data(e?ora|(di)?oss)|^timestamp$/,
  ],
  ['day', /^(day|tag|jour|giorno)$/],
  ['month', /^(month|monat|mois|mese)$/],
  ['year', /^(year|jahr|annee|anno)$/],
  ['time', /^((event|start)?time(seen|observed)?|(uhr)?zeit|heure|ora|orario)$/],
  [
    'north',
    /latitud|^(gps)?lat(wgs84|dd)?$|^(geogr[a-z]*)?breite(ngrad)?$/,
    /northing|hochwert|^(lv95|lv03|ch|[ck]oord[a-z]*)?(n|y|nord|north)([ck]oord[a-z]*|lv95|lv03)?$/,
  ],
  [
    'east',
    /longitud|^(gps)?(long?|lng)(wgs84|dd)?$|^(geogr[a-z]*)?lae?nge(ngrad)?$/,
    /easting|rechtswert|^(lv95|lv03|ch|[ck]oord[a-z]*)?(e|x|ost|est|east)([ck]oord[a-z]*|lv95|lv03)?$/,
  ],
  ['accuracy', /accuracy|uncertainty|genauigkeit|unscharfe|precision|incertezza/],
  [
    'count',
    /^((individual)?count|quantity|abundance|anzahl|nombre|effectif|quantita|individu(als|en|s|i))$/,
    /^(n|no|nb|number|nombre|numero)(seen|(of|di?)?individu(als|s|i))$|^(anz|nb)$/,
    /^(number|numero)$/,
  ],
  [
    'note',
    /^(not(es?|a|iz|izen)|(comment|remark|remarque|commentaire)s?|bemerkung(en)?|kommentare?|comment[oi])$/,
    /^(fieldnotes|description|beschreibung|descrizione|osservazioni)$/,
  ],
];

const POSITION_HINT =
  /^(coordinates?|koordinaten|coordonnees|position|posizione|gps|latlong?|latlng)$/;
const SPECIES_HINTS = [/^(species(name)?|art(name)?|espece|specie)$/, /^(name|nom|nome)$/];
/** Matches in "Latitude (WGS84)", but not where it identifies the column: "Länge (mm)", "Art (lat.)". */
const BRACKETED_REMARK = /[([](?![cm]m\b|lat\.?\)|late?in|wiss|scien|engl|deutsch|fran|ital).*/i;

export const GENUS_COLUMN_NAMES = ['genus', 'Gattung', 'genre', 'genere'];

export interface ColumnHints extends ColumnMapping {
  /** A name column whose header does not say whether the names are scientific. */
  species?: string;
}

export function findColumnHints(columnNames: readonly string[]): ColumnHints {
  let unusedColumns = columnNames.map((name) => ({
    name,
    key: createColumnKey(name.replace(BRACKETED_REMARK, '')),
  }));

  function takeColumn(patterns: readonly RegExp[]): string | undefined {
    const [column] = patterns.flatMap((pattern) =>
      unusedColumns.filter(({ key }) => pattern.test(key)),
    );
    unusedColumns = unusedColumns.filter((unusedColumn) => unusedColumn !== column);
    return column?.name;
  }

  const position = takeColumn([POSITION_HINT]);
  const hints: ColumnHints = { species: takeColumn(SPECIES_HINTS) };
  for (const [field, ...patterns] of COLUMN_HINTS) hints[field] = takeColumn(patterns);
  return position && !(hints.north && hints.east)
    ? { ...hints, north: position, east: position }
    : hints;
}
