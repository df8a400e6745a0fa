import { parseLines } from '@test/support/csvSteps';

function parseNames(header: string, cells: string) {
  return parseLines([`${header};Date;Lat;Lon`, `${cells};2024-05-01;46.9;7.4`]).records[0];
}

test.each([
  ['Gattung;Art', 'Abies;alba', 'Abies alba'],
  ['Genus;Species', 'Abies;sp.', 'Abies sp.'],
  ['Genere;Specie', 'Abies;Abies alba', 'Abies alba'],
  ['Genre;Nom latin', 'mâle;parus major', 'parus major'],
])('under the header %s, reads %s as %s', (header, cells, scientificName) => {
  expect(parseNames(header, cells)).toMatchObject({ scientificName });
});

test.each(['Uhu (Bubo bubo)', 'Uhu - Bubo bubo'])('splits %s into its two names', (cell) => {
  expect(parseNames('Art', cell)).toMatchObject({
    scientificName: 'Bubo bubo',
    commonNames: ['Uhu'],
  });
});

test('does not replace a name with the synonym after it', () => {
  const record = parseNames('Art', 'Cyanistes caeruleus (Parus caeruleus)');
  expect(record?.lineage.at(-1)?.name).toBe('Cyanistes caeruleus');
});

test('reduces a name with a question mark to its genus', () => {
  expect(parseNames('Taxon', 'Parus major?')?.lineage).toEqual([{ name: 'Parus', rank: 'genus' }]);
});

test.each(['?', 'Unknown', 'unbestimmt', 'indéterminé'])('reads %s as no name', (cell) => {
  expect(parseNames('Species', cell)).toMatchObject({ commonNames: [], lineage: [] });
});
