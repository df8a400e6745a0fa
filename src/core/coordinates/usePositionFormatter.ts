import { useTranslation } from '@/core/i18n/I18nProvider';
import type { SightingPosition } from '@/types/position';

interface PositionFormatter {
  /** "40 m", "1.2 km" or "35 km". */
  formatDistance: (distanceM: number) => string;
  /** "±6 m". */
  formatAccuracy: (accuracyM: number) => string;
  /** "±6 m", "GPS", "from photo" or "by hand". */
  formatOrigin: (position: SightingPosition) => string;
}

export function usePositionFormatter(): PositionFormatter {
  const { t, formatNumber } = useTranslation();

  function formatDistance(distanceM: number): string {
    const metres = Math.round(distanceM);
    if (metres < 1000) return `${metres} m`;
    const fractionDigits = metres < 10_000 ? 1 : 0;
    return `${formatNumber(Number((metres / 1000).toFixed(fractionDigits)))} km`;
  }

  function formatAccuracy(accuracyM: number): string {
    return `±${formatDistance(Math.max(1, accuracyM))}`;
  }

  function formatOrigin({ source, accuracyM }: SightingPosition): string {
    return source === 'gps' && accuracyM !== null
      ? formatAccuracy(accuracyM)
      : t(`position.origin.${source}`);
  }

  return { formatDistance, formatAccuracy, formatOrigin };
}
