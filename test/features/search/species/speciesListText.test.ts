import { createDateFormatter } from '@/core/datetime/createDateFormatter';
import { createTranslator } from '@/core/i18n/createTranslator';
import { listTaxonTotals } from '@/db/search/taxonTotals';
import { createSpeciesSections } from '@/features/search/species/speciesList';
import { formatSharedList } from '@/features/search/species/speciesListText';
import { createNotebook } from '@test/support/factories';

const translator = createTranslator({ language: 'en', locale: 'en-GB' });
const formatters = { ...translator, ...createDateFormatter(translator, '2026-06-14') };

test('a shared list has its counts, then a paragraph for each section', async () => {
  const database = await createNotebook([
    {
      taxonName: 'Vulpes vulpes',
      sightings: [{ observedAt: '2025-03-04T08:00:00' }, { observedAt: '2026-06-14T06:00:00' }],
    },
    { taxonName: 'Canis' },
    {},
  ]);
  const sections = createSpeciesSections(await listTaxonTotals(database, {}));

  const text = formatSharedList({ sections, filter: {}, group: null }, formatters);

  expect(text.split('\n')).toEqual([
    'Species list',
    '1 species · 4 sightings',
    '',
    'Mammals (1 species)',
    '• Red fox (Vulpes vulpes): 2 sightings, 4 Mar 2025 – 14 Jun 2026',
    '',
    'Not identified to species (2 sightings)',
    '• Unidentified: 1 sighting, 1 May 2026',
    '• Canis: 1 sighting, 1 May 2026',
  ]);
});

test.each([
  [{ fromDate: '2026-05-01', toDate: '2026-05-01' }, 'Species list · 1 May 2026'],
  [{ fromDate: '2026-05-01', toDate: '2026-05-09' }, 'Species list · 1 May 2026 – 9 May 2026'],
  [{ fromDate: '2026-05-01' }, 'Species list · From 1 May 2026'],
  [{ toDate: '2026-05-09' }, 'Species list · To 9 May 2026'],
  [{ text: ' owl ' }, 'Species list · “owl”'],
])('the title for the filter %j is "%s"', (filter, expectedTitle) => {
  const text = formatSharedList({ sections: [], filter, group: null }, formatters);

  expect(text.split('\n')[0]).toBe(expectedTitle);
});
