import { router } from 'expo-router';

import { createFilterParams } from '@/core/observation/filterParams';
import type { ObservationFilter } from '@/types/observation';

export function openDistribution(filter: ObservationFilter): void {
  router.navigate({ pathname: '/distribution', params: createFilterParams(filter) });
}
