import type { SampleObservation } from '../types';

export const AMPHIBIANS: SampleObservation[] = [
  {
    species: 'Salamandra salamandra',
    images: ['salamandra-salamandra'],
    notesMd: 'Out on mild, rainy evenings. The **pattern on the back** tells individuals apart.',
    sightings: [
      {
        yearsAgo: 1,
        time: '04-19 21:50',
        site: 'breggiaGorge',
        count: 6,
        note: 'After a thunderstorm',
      },
      {
        yearsAgo: 0,
        time: '04-28 21:15',
        site: 'twannGorge',
        count: 2,
        note: 'Larvae in the pool below the bridge',
      },
      { yearsAgo: 0, time: '10-24 18:55', site: 'twannGorge', count: 3, source: 'exif' },
    ],
  },
  {
    species: 'Bufo bufo',
    notesMd: 'Spring migration across the lake road.',
    sightings: [
      { yearsAgo: 1, time: '03-14 20:40', site: 'wohlenLake', count: 46, note: 'Rain, 8 °C' },
    ],
  },
  {
    species: 'Rana temporaria',
    sightings: [
      {
        yearsAgo: 1,
        time: '05-02 13:10',
        site: 'lauenenLake',
        count: 15,
        note: 'Spawn in the shallows',
      },
    ],
  },
];
