import type { SampleObservation } from '../types';

export const INVERTEBRATES: SampleObservation[] = [
  {
    species: 'Aglais io',
    images: ['aglais-io'],
    notesMd: 'Caterpillars on the nettles behind the barn.',
    sightings: [
      {
        yearsAgo: 1,
        time: '03-20 13:05',
        site: 'gurtenBarn',
        count: 1,
        note: 'Worn, just out of hibernation',
      },
      {
        yearsAgo: 0,
        time: '07-19 14:22',
        site: 'bernBotanicalGarden',
        count: 5,
        source: 'exif',
        note: 'On buddleia',
      },
      { yearsAgo: 0, time: '10-14 13:48', site: 'bernRoseGarden', count: 1 },
    ],
  },
  {
    species: 'Parnassius apollo',
    images: ['parnassius-apollo'],
    notesMd: 'Flies only in full sun. Plenty of *Sedum album*, the food plant, on the rocks.',
    sightings: [
      { yearsAgo: 1, time: '06-28 11:30', site: 'leukSouthSlope', count: 3 },
      { yearsAgo: 0, time: '07-26 12:14', site: 'zermattFindeln', count: 2, source: 'exif' },
    ],
  },
  {
    species: 'Calopteryx splendens',
    images: ['calopteryx-splendens'],
    notesMd: 'Males defend single reed leaves along the bank.',
    sightings: [
      { yearsAgo: 1, time: '07-02 15:10', site: 'belpAareMeadows', count: 20 },
      {
        yearsAgo: 0,
        time: '07-12 14:37',
        site: 'belpAareMeadows',
        count: 14,
        source: 'exif',
        note: 'Nine males, five females',
      },
    ],
  },
  {
    species: 'Coccinella septempunctata',
    images: ['coccinella-septempunctata'],
    sightings: [
      {
        yearsAgo: 0,
        time: '05-03 12:40',
        site: 'bernRoseGarden',
        count: 12,
        note: 'Feeding on aphids',
      },
      { yearsAgo: 0, time: '09-12 09:18', site: 'bernBotanicalGarden', count: 1, source: 'exif' },
    ],
  },
  {
    species: 'Cepaea hortensis',
    images: ['cepaea-hortensis'],
    notesMd: 'The **white lip** separates it from *Cepaea nemoralis*.',
    sightings: [
      {
        yearsAgo: 0,
        time: '05-01 08:20',
        site: 'elfenau',
        count: 7,
        note: 'Five banded, two plain yellow',
      },
      { yearsAgo: 0, time: '09-27 08:05', site: 'daehlhoelzli', count: 1, source: 'exif' },
    ],
  },
  {
    species: 'Lucanus cervus',
    sightings: [
      {
        yearsAgo: 1,
        time: '06-17 21:20',
        site: 'breggiaGorge',
        count: 2,
        note: 'Males flying around an old oak',
      },
    ],
  },
  {
    species: null,
    commonNames: ['Large green caterpillar'],
    notesMd: 'About 8 cm long, with slanted side stripes and a horn at the rear. A hawk-moth?',
    sightings: [{ yearsAgo: 1, time: '08-21 17:15', site: 'pfynForest', count: 1 }],
  },
];
