import { AMPHIBIANS } from './observations/amphibians';
import { BIRDS } from './observations/birds';
import { FUNGI } from './observations/fungi';
import { INVERTEBRATES } from './observations/invertebrates';
import { MAMMALS } from './observations/mammals';
import { PLANTS } from './observations/plants';
import type { SampleObservation } from './types';

export const SAMPLE_OBSERVATIONS: SampleObservation[] = [
  ...MAMMALS,
  ...BIRDS,
  ...AMPHIBIANS,
  ...INVERTEBRATES,
  ...PLANTS,
  ...FUNGI,
];
