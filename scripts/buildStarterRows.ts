// Precomputes the starter tree's ids and search keys, which take half a second without a JIT.
import { writeFileSync } from 'node:fs';

import { createStarterTaxa } from '@/db/starter/createStarterTaxa';
import { createTaxonKeys } from '@/db/taxa/insertTaxa';

const taxa = createStarterTaxa();
const indexesById = new Map<string | null, number>(taxa.map(({ id }, index) => [id, index]));

// src/db/starter/insertStarterRows.ts reads the fields by index.
const rows = taxa.map((taxon) => [
  taxon.id,
  indexesById.get(taxon.parentId) ?? null,
  taxon.name,
  taxon.rank,
  createTaxonKeys(taxon).searchKey,
  taxon.commonNames,
]);

// Hermes stores a string with two bytes per character unless all of it is ASCII.
const rowsJson = JSON.stringify(rows).replace(
  /[^ -~]/g,
  (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
);
writeFileSync('src/db/starter/starterRows.generated.json', JSON.stringify({ rowsJson }));
