import { hasTimeOfDay } from '@/core/datetime/observedAt';
import type { SightingTime } from '@/types/sighting';

import type { Occurrence } from '../occurrence';

/** A file is `header`, the formatted pages of occurrences, then `footer`. */
export interface FileFormat {
  extension: string;
  mimeType: string;
  header: string;
  formatPage: (occurrences: readonly Occurrence[]) => string;
  footer: string;
}

/** At most seven decimals (1 cm in degrees), and never exponent notation. */
export function formatDecimal(value: number): string {
  return value.toFixed(7).replace(/\.?0+$/, '');
}

/** ISO 8601: the local time, followed by its UTC offset when that is known. */
export function formatIsoTime({ observedAt, utcOffsetMinutes }: SightingTime): string {
  if (utcOffsetMinutes === null || !hasTimeOfDay(observedAt)) return observedAt;
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % 60).padStart(2, '0');
  return `${observedAt}${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}
