import { parseLines } from '@test/support/csvSteps';

function parseRow(row: Record<string, string>) {
  return parseLines([Object.keys(row).join('\t'), Object.values(row).join('\t')]);
}

function listLineageNames(row: Record<string, string>) {
  return parseRow(row).records[0]?.lineage.map(({ name }) => name);
}

describe('iNaturalist', () => {
  const row = {
    id: '41',
    observed_on_string: '2024/03/31 10:40 PM EDT',
    observed_on: '2024-03-31',
    time_observed_at: '2024-04-01 02:40:00 UTC',
    latitude: '42.1',
    longitude: '-83.1',
    positional_accuracy: '12',
    public_positional_accuracy: '27000',
    scientific_name: 'Vulpes vulpes',
  };

  test('uses the local time, not the UTC timestamp', () => {
    expect(parseRow(row).records).toMatchObject([
      { observedAt: '2024-03-31T22:40:00', utcOffsetMinutes: -240 },
    ]);
  });

  test('keeps the date alone when the local time is unknown', () => {
    expect(parseRow({ ...row, observed_on_string: '' }).records).toMatchObject([
      { observedAt: '2024-03-31' },
    ]);
  });

  test('prefers the private position', () => {
    const { records } = parseRow({
      ...row,
      private_latitude: '42.26',
      private_longitude: '-83.07',
    });
    expect(records).toMatchObject([{ lat: 42.26, lon: -83.07, accuracyM: 12 }]);
  });

  test('gives a public position its public accuracy', () => {
    expect(parseRow(row).records).toMatchObject([{ lat: 42.1, accuracyM: 27000 }]);
  });

  test.each(['true', 'WAHR'])('widens the accuracy when coordinates_obscured is %s', (value) => {
    const cells = { public_positional_accuracy: '', coordinates_obscured: value };
    expect(parseRow({ ...row, ...cells }).records).toMatchObject([
      { isObscured: true, accuracyM: 30_000, source: 'manual' },
    ]);
  });

  test('does not treat a private position as obscured', () => {
    const cells = {
      coordinates_obscured: 'true',
      private_latitude: '42',
      private_longitude: '-83',
    };
    expect(parseRow({ ...row, ...cells }).records).toMatchObject([
      { isObscured: false, accuracyM: 12 },
    ]);
  });

  test('reads a local time that ends in p.m.', () => {
    expect(parseRow({ ...row, observed_on_string: '2024/03/31 10:40 p.m.' }).records).toMatchObject(
      [{ observedAt: '2024-03-31T22:40:00' }],
    );
  });

  test('keeps the UTC timestamp in the note when the local time is unknown', () => {
    expect(parseRow({ ...row, observed_on_string: '' }).records).toMatchObject([
      { note: 'time_observed_at: 2024-04-01 02:40:00 UTC' },
    ]);
  });

  test.each([
    ['Reptilia', 'Anolis sagrei'],
    ['Actinopterygii', 'Lepomis cyanellus'],
    ['Mollusca', 'Conus textile'],
    ['Protozoa', 'Arcyria denudata'],
  ])('uses the iconic taxon %s without lineage columns', (group, name) => {
    expect(listLineageNames({ ...row, iconic_taxon_name: group, scientific_name: name })).toContain(
      group,
    );
  });

  test('distinguishes records whose ids a spreadsheet has rounded to the same number', () => {
    const [fox, tit] = ['Vulpes vulpes', 'Parus major'].map(
      (name) => parseRow({ ...row, id: '1.82E+08', scientific_name: name }).records[0],
    );
    expect(fox?.importKey).not.toBe(tit?.importKey);
  });
});

describe('eBird', () => {
  const row = {
    'Submission ID': 'S1',
    'Scientific Name': 'Prunella collaris',
    Count: 'X',
    Latitude: '46.6',
    Longitude: '8.0',
    Date: '2024-07-01',
  };

  test('identifies a row by its checklist and species', () => {
    expect(parseRow(row).records).toMatchObject([{ importKey: 'ebird:S1:Prunella collaris' }]);
  });

  test('reads the count X as not counted', () => {
    expect(parseRow(row).records).toMatchObject([{ individualCount: null, note: null }]);
  });

  test('puts names under Aves', () => {
    expect(listLineageNames(row)).toEqual(['Animalia', 'Aves', 'Prunella', 'Prunella collaris']);
  });
});

describe('Darwin Core', () => {
  const row = {
    occurrenceID: '1',
    scientificName: 'Gentiana verna L.',
    eventDate: '2024-06-01',
    decimalLatitude: '46.6',
    decimalLongitude: '8.0',
  };

  test.each<Record<string, string>>([{ occurrenceStatus: 'ABSENT' }, { individualCount: '0' }])(
    'skips %j as an absence',
    (cells) => {
      expect(parseRow({ ...row, ...cells }).skippedRows).toEqual([{ line: 2, reason: 'absence' }]);
    },
  );

  test('distinguishes the records of two datasets that both have the id 1', () => {
    const otherRow = { ...row, eventDate: '2023-06-01' };
    expect(parseRow(row).records[0]?.importKey).not.toBe(parseRow(otherRow).records[0]?.importKey);
  });

  test('uses the accepted species of a GBIF download', () => {
    expect(parseRow({ ...row, gbifID: '9', species: 'Gentiana tergestina' }).records).toMatchObject(
      [{ scientificName: 'Gentiana tergestina', importKey: 'gbif:9' }],
    );
  });
});

test('builds an Observation.org lineage from the group and the family', () => {
  const row = {
    id: '5',
    date: '2024-06-01',
    'species name': 'Azure Tit',
    'scientific name': 'Cyanistes cyanus',
    family: 'Tits (Paridae)',
    'species group': 'Birds',
    lat: '52.3',
    lng: '4.9',
  };
  expect(listLineageNames(row)).toEqual([
    'Animalia',
    'Aves',
    'Paridae',
    'Cyanistes',
    'Cyanistes cyanus',
  ]);
});

test('reads a German ornitho export', () => {
  const { records } = parseRow({
    'ID Beobachtung universell': '1_22',
    'ArtID Biolovision': '3',
    Latin: 'Turdus merula',
    Datum: '03.04.2024',
    Zeitraum: '07:30:00',
    'Geogr. Breite (N)': '47.1',
    'Geogr. Länge (E)': '7.2',
  });
  expect(records).toMatchObject([
    { importKey: 'ornitho:1_22', observedAt: '2024-04-03T07:30:00', lat: 47.1, lon: 7.2 },
  ]);
});
