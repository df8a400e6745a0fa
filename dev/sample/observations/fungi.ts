import type { SampleObservation } from '../types';

export const FUNGI: SampleObservation[] = [
  {
    species: 'Amanita muscaria',
    images: ['amanita-muscaria'],
    notesMd: 'Under spruce and birch. Penny buns often grow nearby.',
    sightings: [
      { yearsAgo: 1, time: '10-06 11:35', site: 'gurnigel', count: 8 },
      { yearsAgo: 0, time: '09-21 10:50', site: 'gurnigel', count: 14, note: 'Half a fairy ring' },
      { yearsAgo: 0, time: '10-27 14:06', site: 'bremgartenForest', count: 3, source: 'exif' },
    ],
  },
  {
    species: 'Boletus edulis',
    images: ['boletus-edulis'],
    notesMd:
      '- Fine **white net** on the upper stem\n- Pores cream, later olive\n- Flesh stays white when cut',
    sightings: [
      { yearsAgo: 1, time: '09-18 09:10', site: 'gurnigel', count: 5 },
      { yearsAgo: 0, time: '10-18 09:42', site: 'gurnigel', count: 2, source: 'exif' },
    ],
  },
  {
    species: 'Cantharellus cibarius',
    images: ['cantharellus-cibarius'],
    commonNames: ['Eierschwämmli'],
    notesMd: 'Forked ridges run down the stem. Smells of apricots.',
    sightings: [
      { yearsAgo: 1, time: '07-27 10:25', site: 'lauenenLake', count: 20, source: 'manual' },
      { yearsAgo: 0, time: '09-21 11:35', site: 'gurnigel', count: 12, source: 'exif' },
    ],
  },
  {
    species: null,
    images: ['unidentified-fungus'],
    commonNames: ['Little bells'],
    notesMd:
      'Perhaps a *Mycena*. Caps 1 to 2 cm, grooved, on a mossy beech log.\n\n**Next time:** check the smell and take a spore print.',
    sightings: [
      { yearsAgo: 0, time: '10-12 14:18', site: 'bremgartenForest', count: 6, source: 'exif' },
    ],
  },
  {
    species: 'Macrolepiota procera',
    sightings: [{ yearsAgo: 1, time: '09-29 15:45', site: 'ulmizberg', count: 4 }],
  },
];
