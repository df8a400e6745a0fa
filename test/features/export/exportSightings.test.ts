import { parse } from 'papaparse';

import { sightings } from '@/db/schema';
import type { SightingInput } from '@/types/sighting';
import { createTestDatabase } from '@test/support/createTestDatabase';
import { exportText, importLines } from '@test/support/csvSteps';
import { createNotebook } from '@test/support/factories';

function createFoxNotebook(...foxSightings: Partial<SightingInput>[]) {
  return createNotebook([{ taxonName: 'Vulpes vulpes', sightings: foxSightings }]);
}

function parseRows(text: string) {
  return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

async function exportFoxRow(sighting: Partial<SightingInput>) {
  return parseRows(await exportText(await createFoxNotebook(sighting)))[0];
}

describe('Darwin Core CSV', () => {
  test('describes a sighting in Darwin Core terms', async () => {
    expect(await exportFoxRow({ individualCount: 2 })).toMatchObject({
      basisOfRecord: 'HumanObservation',
      scientificName: 'Vulpes vulpes',
      vernacularName: 'Red fox',
      taxonRank: 'species',
      kingdom: 'Animalia',
      family: 'Canidae',
      eventDate: '2026-05-01T09:00:00+02:00',
      decimalLatitude: '46.951',
      decimalLongitude: '7.439',
      coordinateUncertaintyInMeters: '6',
      individualCount: '2',
    });
  });

  test('adds LV95 coordinates in Switzerland', async () => {
    expect(await exportFoxRow({ lat: 46.951083, lon: 7.438632 })).toMatchObject({
      lv95Easting: '2600000',
      lv95Northing: '1200000',
    });
  });

  test('leaves the LV95 columns empty abroad', async () => {
    expect(await exportFoxRow({ lat: 52, lon: 5 })).toMatchObject({
      lv95Easting: '',
      lv95Northing: '',
    });
  });

  test('leaves an unknown accuracy empty', async () => {
    expect(await exportFoxRow({ accuracyM: null })).toMatchObject({
      coordinateUncertaintyInMeters: '',
    });
  });

  test('keeps a formula as text', async () => {
    expect(await exportFoxRow({ note: '=1+1' })).toMatchObject({ occurrenceRemarks: "'=1+1" });
  });

  test('keeps negative coordinates as plain numbers', async () => {
    expect(await exportFoxRow({ lat: -30, lon: -0.0000005 })).toMatchObject({
      decimalLatitude: '-30',
      decimalLongitude: '-0.0000005',
    });
  });

  test('starts with a byte order mark for Excel', async () => {
    expect(await exportText(await createFoxNotebook({}))).toMatch(/^\uFEFFoccurrenceID,/);
  });

  test.each([
    ['de-CH', ';46.951;-7.439;'],
    ['de-DE', ';46,951;-7,439;'],
  ])('uses the decimal separator of %s with semicolons', async (locale, expected) => {
    const database = await createFoxNotebook({ lon: -7.439 });
    expect(await exportText(database, { format: 'semicolonCsv', locale })).toContain(expected);
  });

  test('exports only the sightings in the date range', async () => {
    const database = await createFoxNotebook(
      { observedAt: '2025-03-01' },
      { observedAt: '2025-07-01' },
    );
    const rows = parseRows(await exportText(database, { filter: { fromDate: '2025-06-01' } }));
    expect(rows.map((row) => row.eventDate)).toEqual(['2025-07-01']);
  });

  test('writes each sighting once across pages', async () => {
    const database = await createTestDatabase();
    await importLines(database, [
      'Taxon,Date,Lat,Lon',
      ...Array<string>(1201).fill('Vulpes vulpes,2024-05-01,46.9,7.4'),
    ]);
    const ids = parseRows(await exportText(database)).map((row) => row.occurrenceID);
    expect([ids.length, new Set(ids).size]).toEqual([1201, 1201]);
  });
});

describe('GPX', () => {
  async function exportFoxGpx(sighting: Partial<SightingInput>) {
    return exportText(await createFoxNotebook(sighting), { format: 'gpx' });
  }

  test('writes a named waypoint with its UTC time', async () => {
    expect((await exportFoxGpx({})).replace(/\n */g, '')).toContain(
      '<wpt lat="46.951" lon="7.439"><time>2026-05-01T07:00:00.000Z</time><name>Red fox</name>',
    );
  });

  test('omits the time when the UTC offset is unknown', async () => {
    expect(await exportFoxGpx({ utcOffsetMinutes: null })).not.toContain('<time>');
  });

  test('states the uncertainty of a rounded position', async () => {
    const database = await createFoxNotebook({ accuracyM: null });
    expect(await exportText(database, { format: 'gpx', precision: 'grid' })).toContain('± 3600 m');
  });

  test('keeps markup in a note as text', async () => {
    expect(await exportFoxGpx({ note: '</desc> & 🦊\u0007' })).toContain(
      '&lt;/desc&gt; &amp; 🦊</desc>',
    );
  });
});

describe.each(['csv', 'gpx'] as const)('%s on the 5 km grid', (format) => {
  test('is the same file wherever in the cell the sighting is', async () => {
    const database = await createFoxNotebook({ lat: 46.951, lon: 7.439 });
    const text = await exportText(database, { format, precision: 'grid' });
    await database.update(sightings).set({ lat: 46.947, lon: 7.443 });
    expect(await exportText(database, { format, precision: 'grid' })).toBe(text);
  });

  test('withholds all free text', async () => {
    const database = await createNotebook([
      {
        commonNames: ['Orchid at the mill'],
        notesMd: 'Park at the mill',
        sightings: [{ note: 'Behind the mill' }],
      },
    ]);
    expect(await exportText(database, { format, precision: 'grid' })).not.toContain('mill');
  });
});
