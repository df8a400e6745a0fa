// Precomputes the starter tree's ids and search keys, which take half a second without a JIT.
import { writeFileSync } from 'node:fs';
import { deflateRawSync } from 'node:zlib';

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

// Compression saves about 400 KB of the phone bundle.
const deflatedBase64 = deflateRawSync(JSON.stringify(rows)).toString('base64');
writeFileSync('src/db/starter/starterRows.generated.json', JSON.stringify({ deflatedBase64 }));
