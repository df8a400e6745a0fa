import type { SampleObservation } from '../types';

export const BIRDS: SampleObservation[] = [
  {
    species: 'Alcedo atthis',
    images: ['alcedo-atthis'],
    notesMd:
      'A female: the **lower mandible is orange**. Fishes from the dead branch over the side channel.',
    sightings: [
      {
        yearsAgo: 1,
        time: '08-30 07:44',
        site: 'fanel',
        count: 2,
        note: 'Chasing each other low over the canal',
      },
      { yearsAgo: 0, time: '03-02 10:12', site: 'wohlenLake', count: 1, source: 'manual' },
      { yearsAgo: 0, time: '09-19 08:31', site: 'elfenau', count: 1, source: 'exif' },
      { daysAgo: 1, time: '15:40', site: 'elfenau', count: 1, note: 'Three dives, one fish' },
    ],
  },
  {
    species: 'Erithacus rubecula',
    images: ['erithacus-rubecula'],
    notesMd: 'Holds a territory around the yew hedge all year.',
    sightings: [
      {
        yearsAgo: 1,
        time: '03-18 06:40',
        site: 'bernBotanicalGarden',
        count: 1,
        note: 'Singing before sunrise',
      },
      { yearsAgo: 1, time: '10-22 16:05', site: 'daehlhoelzli', count: 2 },
      {
        yearsAgo: 0,
        time: '04-11 07:15',
        site: 'bernBotanicalGarden',
        count: 2,
        note: 'Carrying moss into the ivy',
      },
      { yearsAgo: 0, time: '11-28 11:02', site: 'bernBotanicalGarden', count: 1, source: 'exif' },
      { daysAgo: 3, time: '12:25', site: 'bernBotanicalGarden', count: 1 },
    ],
  },
  {
    species: 'Cyanistes caeruleus',
    images: ['cyanistes-caeruleus'],
    notesMd: 'Nests in the box on the old lime tree.',
    sightings: [
      {
        yearsAgo: 0,
        time: '02-21 10:48',
        site: 'bernRoseGarden',
        count: 2,
        source: 'exif',
        note: 'In the hazel catkins',
      },
      {
        yearsAgo: 0,
        time: '05-12 17:30',
        site: 'bernRoseGarden',
        count: 2,
        note: 'Feeding young every few minutes',
      },
      { daysAgo: 4, time: '09:35', site: 'daehlhoelzli', count: 6 },
    ],
  },
  {
    species: 'Hirundo rustica',
    images: ['hirundo-rustica'],
    notesMd:
      '## Nests in the barn\n\n1. Above the door, two broods\n2. On the middle beam\n3. Behind the lamp, empty',
    sightings: [
      { yearsAgo: 1, time: '04-07 14:10', site: 'gurtenBarn', count: 2, note: 'First of the year' },
      { yearsAgo: 0, time: '04-03 11:25', site: 'gurtenBarn', count: 1, note: 'First of the year' },
      { yearsAgo: 0, time: '05-21 18:02', site: 'gurtenBarn', count: 8, source: 'exif' },
      {
        yearsAgo: 0,
        time: '09-08 18:45',
        site: 'fanel',
        count: 120,
        note: 'Gathering over the reeds, estimated',
      },
    ],
  },
  {
    species: 'Strix aluco',
    notesMd: 'Heard only. Calls from the old beeches.',
    sightings: [
      { yearsAgo: 1, time: '02-16 22:10', site: 'bremgartenForest', count: 1, source: 'manual' },
      {
        yearsAgo: 0,
        time: '10-09 21:35',
        site: 'bremgartenForest',
        count: 2,
        source: 'manual',
        note: 'Male and female in duet',
      },
    ],
  },
  {
    species: 'Gypaetus barbatus',
    notesMd: 'Adult with a rusty breast and a wedge-shaped tail.',
    sightings: [{ yearsAgo: 1, time: '02-24 12:50', site: 'gemmiPass', count: 1 }],
  },
  {
    species: 'Cinclus cinclus',
    sightings: [
      { yearsAgo: 1, time: '01-27 11:15', site: 'belpAareMeadows', count: 1 },
      {
        yearsAgo: 1,
        time: '03-22 13:40',
        site: 'twannGorge',
        count: 2,
        note: 'Nest behind the waterfall',
      },
    ],
  },
  {
    species: 'Milvus milvus',
    sightings: [
      { yearsAgo: 1, time: '06-12 14:20', site: 'ballmoos', count: 9, note: 'Following the mower' },
    ],
  },
  {
    species: 'Dryocopus martius',
    notesMd: 'Oval nest hole about 12 m up in a beech.',
    sightings: [
      { yearsAgo: 1, time: '03-09 08:25', site: 'koenizberg', count: 1, note: 'Drumming' },
    ],
  },
  {
    species: 'Nucifraga caryocatactes',
    sightings: [
      {
        yearsAgo: 1,
        time: '09-25 09:45',
        site: 'stazForest',
        count: 5,
        note: 'Caching stone pine seeds',
      },
    ],
  },
];
