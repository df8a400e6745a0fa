import type { SampleObservation } from '../types';

export const PLANTS: SampleObservation[] = [
  {
    species: 'Gentiana verna',
    images: ['gentiana-verna'],
    notesMd: 'In short turf, right where the snow has melted.',
    sightings: [
      { yearsAgo: 1, time: '06-08 10:45', site: 'maennlichen', count: 40 },
      { yearsAgo: 0, time: '05-28 11:20', site: 'niederhorn', count: 25, source: 'exif' },
      { yearsAgo: 1, time: '06-20 09:55', site: 'schynigePlatte' },
    ],
  },
  {
    species: 'Cypripedium calceolus',
    images: ['cypripedium-calceolus'],
    notesMd: '**Protected.** Several clumps in open spruce forest, all visible from the path.',
    sightings: [
      { yearsAgo: 1, time: '06-10 11:05', site: 'gasternValley', count: 18 },
      {
        yearsAgo: 0,
        time: '05-31 10:32',
        site: 'gasternValley',
        count: 23,
        source: 'exif',
        note: 'Two stems with double flowers',
      },
    ],
  },
  {
    species: 'Dryas octopetala',
    images: ['dryas-octopetala'],
    notesMd:
      'Mats on limestone scree. The leaves look like tiny oak leaves and are white underneath.',
    sightings: [
      { yearsAgo: 1, time: '08-12 13:30', site: 'gemmiPass', note: 'Feathery seed heads' },
      {
        yearsAgo: 0,
        time: '07-05 10:08',
        site: 'schynigePlatte',
        source: 'exif',
        note: 'In full flower',
      },
    ],
  },
  {
    species: 'Leontopodium nivale',
    images: ['leontopodium-nivale'],
    notesMd: 'On a south-facing ledge, with alpine aster.',
    sightings: [
      { yearsAgo: 0, time: '07-26 14:51', site: 'zermattFindeln', count: 9, source: 'exif' },
    ],
  },
  {
    species: 'Papaver rhoeas',
    images: ['papaver-rhoeas'],
    notesMd: 'Along the edge of a barley field.',
    sightings: [
      { yearsAgo: 1, time: '06-02 09:30', site: 'leukSouthSlope' },
      {
        yearsAgo: 0,
        time: '05-30 08:12',
        site: 'ballmoos',
        count: 200,
        source: 'exif',
        note: 'Estimated',
      },
    ],
  },
  {
    species: 'Hepatica nobilis',
    images: ['hepatica-nobilis'],
    notesMd: 'Flowers before the beeches come into leaf.',
    sightings: [
      { yearsAgo: 1, time: '03-22 12:55', site: 'twannGorge', count: 60 },
      {
        yearsAgo: 0,
        time: '03-15 13:24',
        site: 'twannGorge',
        count: 45,
        source: 'exif',
        note: 'A few pink and white ones among them',
      },
      { yearsAgo: 0, time: '05-04 11:40', site: 'gasternValley', count: 15 },
    ],
  },
  {
    species: 'Rhododendron ferrugineum',
    sightings: [
      {
        yearsAgo: 1,
        time: '07-14 11:10',
        site: 'aletschForest',
        note: 'The whole slope in flower',
      },
    ],
  },
  {
    species: 'Pinus cembra',
    commonNames: ['Old pine on the moraine'],
    notesMd: 'Needles in bundles of five.',
    sightings: [
      { yearsAgo: 1, time: '07-14 12:30', site: 'aletschForest', count: 1, source: 'manual' },
    ],
  },
  {
    species: 'Allium ursinum',
    sightings: [{ yearsAgo: 1, time: '04-14 16:20', site: 'elfenau', note: 'First flowers open' }],
  },
];
