import * as v from 'valibot';

import type { ObservationFilter } from '@/types/observation';

const textParam = v.fallback(v.optional(v.string()), undefined);
const dateParam = v.fallback(v.optional(v.pipe(v.string(), v.isoDate())), undefined);

const filterParamsSchema = v.object({
  observationId: textParam,
  taxonId: textParam,
  exactTaxonId: textParam,
  isUnidentified: v.optional(
    v.pipe(
      v.unknown(),
      v.transform((value) => value === 'true'),
    ),
  ),
  text: textParam,
  fromDate: dateParam,
  toDate: dateParam,
});

/** Reads a filter from route parameters. Malformed parameters are ignored. */
export function parseFilterParams(params: Record<string, unknown>): ObservationFilter {
  return v.parse(filterParamsSchema, params);
}

export function createFilterParams(filter: ObservationFilter): Record<string, string> {
  return Object.fromEntries(
    Object.entries(filter)
      .filter(([, value]) => Boolean(value))
      .map(([name, value]) => [name, String(value)]),
  );
}
