// Precomputes the starter tree's ids and search keys, which take half a second without a JIT.
import { writeFileSync } from 'node:fs';

import { createStarterTaxa } from '@/db/starter/createStarterTaxa';
import { createTaxonKeys } from '@/db/taxa/insertTaxa';

// The column order is that of the statement in src/db/starter/insertStarterRows.ts.
const rows = createStarterTaxa().map((taxon) => {
  const { id, parentId, name, rank, commonNames, updatedAt } = taxon;
  const { nameKey, searchKey } = createTaxonKeys(taxon);
  return [id, parentId, name, nameKey, rank, searchKey, JSON.stringify(commonNames), updatedAt];
});

// Hermes stores a string with two bytes per character unless all of it is ASCII.
const rowsJson = JSON.stringify(rows).replace(
  /[^ -~]/g,
  (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
);
writeFileSync('src/db/starter/starterRows.generated.json', JSON.stringify({ rowsJson }));
