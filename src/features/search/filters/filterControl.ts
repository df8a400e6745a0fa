import type { ObservationFilter } from '@/types/observation';

export interface FilterControlProps {
  filter: ObservationFilter;
  /** Receives only the fields that change; an undefined field is removed. */
  onChange: (changes: ObservationFilter) => void;
}
