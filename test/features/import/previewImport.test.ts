import type { Database } from '@/db/database';
import { listObservations } from '@/db/observations/observationQueries';
import { sightings } from '@/db/schema';
import { countSightings } from '@/db/sightings/sightingQueries';
import { getTaxonPath, listTaxa } from '@/db/taxa/taxonQueries';
import { addTaxon } from '@/db/taxa/treeEdits';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { importLines } from '@test/support/csvSteps';
import { insertObservation } from '@test/support/factories';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createSheet(names: string[], nameColumn = 'Scientific name') {
  return [
    `${nameColumn};Date;Lat;Lon`,
    ...names.map((name, index) => `${name};2024-05-0${index + 1};46.9;7.4`),
  ];
}

async function listAllObservations() {
  return (await listObservations(database, {})).items;
}

async function getImportedPath(lines: string[]) {
  const { rows } = await importLines(database, lines);
  const path = await getTaxonPath(database, rows.observations[0]!.taxonId);
  return path.map(({ name }) => name).join(' > ');
}

describe('observations', () => {
  test('groups the rows of one species, subspecies included', async () => {
    await importLines(database, createSheet(['Vulpes vulpes', 'Vulpes vulpes crucigera']));
    expect(await listAllObservations()).toMatchObject([
      { taxon: { name: 'Vulpes vulpes' }, sightingCount: 2, lastObservedAt: '2024-05-02' },
    ]);
  });

  test('keeps rows above species rank separate', async () => {
    await importLines(database, createSheet(['Vulpes sp.', 'Vulpes']));
    expect((await listAllObservations()).map(({ taxon }) => taxon?.name)).toEqual([
      'Vulpes',
      'Vulpes',
    ]);
  });

  test('makes each nameless row an unidentified observation', async () => {
    await importLines(database, createSheet(['', '']));
    expect(await listAllObservations()).toMatchObject([{ taxon: null }, { taxon: null }]);
  });

  test.each([
    ['Vulpes vulpes crucigera', 'Vulpes vulpes crucigera'],
    ['Vulpes vulpes (Linnaeus, 1758)', null],
  ])('gives a sighting of %s the note %j', async (name, note) => {
    await importLines(database, createSheet([name]));
    expect(await database.select().from(sightings)).toMatchObject([{ note }]);
  });

  test('adds later rows to the observation of an earlier import', async () => {
    await importLines(database, createSheet(['Vulpes vulpes']));
    await importLines(database, createSheet(['Vulpes vulpes', 'Vulpes vulpes']));
    expect(await listAllObservations()).toMatchObject([
      { sightingCount: 2, lastObservedAt: '2024-05-02' },
    ]);
  });

  test('leaves an observation that the user recorded unchanged', async () => {
    await insertObservation(database, { taxonName: 'Vulpes vulpes' });
    await importLines(database, createSheet(['Vulpes vulpes']));
    expect(await listAllObservations()).toMatchObject([{ sightingCount: 1 }, { sightingCount: 1 }]);
  });
});

describe('taxa', () => {
  test('adds a species to the genus that the tree has', async () => {
    expect(await getImportedPath(createSheet(['Vulpes lagopus']))).toMatch(
      /^Animalia .* Canidae > Vulpes > Vulpes lagopus$/,
    );
  });

  test('takes the lineage from the file', async () => {
    const lines = createSheet(['Puma concolor;Felidae'], 'Scientific name;Family');
    expect(await getImportedPath(lines)).toMatch(/^Animalia .* Felidae > Puma > Puma concolor$/);
  });

  test('puts a name without a lineage under Unplaced', async () => {
    expect(await getImportedPath(createSheet(['Puma concolor']))).toBe(
      'Unplaced > Puma > Puma concolor',
    );
  });

  test('does not add a name with a kingdom to an unplaced genus', async () => {
    await importLines(database, createSheet(['Morus bassanus']));
    const lines = createSheet(['Morus rubra;Plantae'], 'Scientific name;Kingdom');
    expect(await getImportedPath(lines)).toMatch(/^Plantae/);
  });

  test('does not choose between a bird genus and a plant genus of the same name', async () => {
    expect(await getImportedPath(createSheet(['Prunella rubida']))).toMatch(/^Unplaced/);
  });

  test('finds a species by its common name in any language', async () => {
    expect(await getImportedPath(createSheet(['rotfuchs'], 'Art'))).toMatch(/Vulpes vulpes$/);
  });

  test('keeps a common name in the scientific name column whole', async () => {
    expect(await getImportedPath(createSheet(['Kleiner Testfalter']))).toBe(
      'Unplaced > Kleiner Testfalter',
    );
  });

  test('keeps an unknown common name whole', async () => {
    expect(await getImportedPath(createSheet(['Klein geaderd witje'], 'Species'))).toBe(
      'Unplaced > Klein geaderd witje',
    );
  });
});

describe('repeated rows', () => {
  const lines = [
    'Taxon,Date,Lat,Lon',
    'Puma concolor,2024-05-01,46.9,7.4',
    'Puma concolor,2024-05-01,46.9,7.4',
  ];

  test('keeps two identical rows as two sightings', async () => {
    await importLines(database, lines);
    expect(await countSightings(database, {})).toBe(2);
  });

  test('adds nothing in a second import', async () => {
    await importLines(database, lines);
    expect(await importLines(database, lines)).toMatchObject({
      duplicateCount: 2,
      rows: { taxa: [], observations: [], sightings: [] },
    });
  });
});

test('changes nothing when the write is cancelled at its last step', async () => {
  const taxonCount = (await listTaxa(database)).length;
  const result = importLines(database, createSheet(['Puma concolor']), async (progress) => {
    if (progress === 1) throw new Error('Cancelled.');
  });
  await expect(result).rejects.toThrow('Cancelled.');
  expect(await listAllObservations()).toEqual([]);
  expect(await listTaxa(database)).toHaveLength(taxonCount);
});

describe('the species count', () => {
  test('counts a subspecies for its species', async () => {
    const species = (await listTaxa(database)).find(({ name }) => name === 'Vulpes vulpes')!;
    await addTaxon(database, species.id, {
      name: 'Vulpes vulpes crucigera',
      rank: 'other',
      commonNames: { en: 'European fox' },
    });

    const plan = await importLines(database, createSheet(['European fox'], 'Common name'));

    expect(plan).toMatchObject({ speciesCount: 1, rows: { taxa: [] } });
  });
});
