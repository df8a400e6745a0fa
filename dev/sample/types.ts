import type { PositionSource } from '@/types/position';

import type { SampleImageName } from './sampleImages';
import type { SITES } from './sites';

/** For species that occur all year. */
interface RecentTime {
  daysAgo: number;
  /** `HH:mm` */
  time: string;
}

/** Keeps its season whatever the current date is. */
interface SeasonalTime {
  /** 0 selects the latest occurrence of `time`, 1 the occurrence before it. */
  yearsAgo: number;
  /** `MM-dd HH:mm` */
  time: string;
}

export type SampleTime = RecentTime | SeasonalTime;

export type SampleSighting = SampleTime & {
  site: keyof typeof SITES;
  count?: number;
  /** Defaults to `gps`. */
  source?: PositionSource;
  note?: string;
};

export interface SampleObservation {
  /** A scientific name in the starter tree; null for an unidentified observation. */
  species: string | null;
  images?: SampleImageName[];
  commonNames?: string[];
  notesMd?: string;
  sightings: [SampleSighting, ...SampleSighting[]];
}
