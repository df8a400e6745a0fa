import type { SampleObservation } from '../types';

export const MAMMALS: SampleObservation[] = [
  {
    species: 'Vulpes vulpes',
    images: ['vulpes-vulpes', 'vulpes-vulpes-winter', 'vulpes-vulpes-tracks'],
    notesMd:
      'A vixen with a very white bib and a **full white tail tip**. Den under the hazel at the forest edge.\n\n- Hunts voles along the fence\n- Best seen from the barn, with the wind from the west',
    sightings: [
      {
        yearsAgo: 1,
        time: '04-26 19:48',
        site: 'gurtenForestEdge',
        count: 4,
        note: 'Three cubs playing outside the den',
      },
      {
        yearsAgo: 1,
        time: '09-14 06:55',
        site: 'ulmizberg',
        count: 1,
        source: 'manual',
        note: 'Crossed the forest road',
      },
      {
        yearsAgo: 1,
        time: '12-29 09:20',
        site: 'gurtenBarn',
        source: 'exif',
        note: 'Fresh tracks in one straight line',
      },
      {
        yearsAgo: 0,
        time: '02-03 08:41',
        site: 'gurtenForestEdge',
        count: 1,
        source: 'exif',
        note: 'Sitting in the snow, full winter coat',
      },
      {
        yearsAgo: 0,
        time: '05-17 20:26',
        site: 'gurtenBarn',
        count: 2,
        note: 'Carrying a vole, with a cub behind her',
      },
      { yearsAgo: 0, time: '06-09 05:52', site: 'koenizberg', count: 1 },
      { daysAgo: 0, time: '07:12', site: 'gurtenBarn', count: 1, note: 'Mousing by the fence' },
    ],
  },
  {
    species: 'Capreolus capreolus',
    notesMd: 'Comes out to graze at dusk.',
    sightings: [
      { yearsAgo: 1, time: '05-06 20:35', site: 'ulmizberg', count: 2 },
      {
        yearsAgo: 1,
        time: '11-19 16:30',
        site: 'bremgartenForest',
        count: 5,
        note: 'Already in winter coat',
      },
    ],
  },
  {
    species: 'Capra ibex',
    notesMd: 'Males rest on the ridge, females and kids stay in the cliffs below.',
    sightings: [
      { yearsAgo: 1, time: '07-08 07:25', site: 'niederhorn', count: 11 },
      { yearsAgo: 1, time: '10-05 16:10', site: 'creuxDuVan', count: 6 },
    ],
  },
  {
    species: 'Rupicapra rupicapra',
    commonNames: ['Gämschi'],
    sightings: [
      {
        yearsAgo: 1,
        time: '07-08 08:50',
        site: 'niederhorn',
        count: 7,
        note: 'Two kids in the group',
      },
    ],
  },
  {
    species: 'Marmota marmota',
    commonNames: ['Mungg'],
    notesMd: 'One long whistle for danger from the air, a series for danger on the ground.',
    sightings: [
      { yearsAgo: 1, time: '08-03 10:15', site: 'zermattFindeln', count: 4 },
      { yearsAgo: 1, time: '09-24 11:40', site: 'valTrupchun', count: 9 },
    ],
  },
  {
    species: 'Cervus elaphus',
    sightings: [
      {
        yearsAgo: 1,
        time: '09-24 09:05',
        site: 'valTrupchun',
        count: 34,
        note: 'Rut, counted through the scope',
      },
    ],
  },
  {
    species: 'Castor fiber',
    notesMd: 'Freshly felled willows along the side channel.',
    sightings: [{ yearsAgo: 1, time: '06-21 21:34', site: 'elfenau', count: 2 }],
  },
  {
    species: 'Sciurus vulgaris',
    notesMd: 'Dark brown mountain form.',
    sightings: [{ yearsAgo: 1, time: '09-25 10:20', site: 'stazForest', count: 3 }],
  },
];
