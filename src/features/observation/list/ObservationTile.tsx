import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { PhotoTile } from '@/components/PhotoTile';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { useMediaUri } from '@/services/useMediaUri';
import type { ObservationSummary } from '@/types/observation';

import { useObservationSelection } from './observationSelection';

interface ObservationTileProps {
  observation: ObservationSummary;
  /** Highlighted in the name. */
  searchText?: string;
}

export function ObservationTile({ observation, searchText = '' }: ObservationTileProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { formatRecent } = useDateFormatter();
  const { selectedId, openObservation } = useObservationSelection();
  const getObservationName = useObservationName();
  const thumbnailUri = useMediaUri(observation.coverThumbUri);
  const { id, sightingCount } = observation;
  const name = getObservationName(observation);
  const dateText = formatRecent(observation.lastObservedAt);

  return (
    <PhotoTile
      uri={thumbnailUri}
      title={name.text}
      query={searchText}
      scientific={name.isItalic}
      subtitle={dateText}
      badge={
        sightingCount > 1 && (
          <Badge tone="overPhoto" icon={Eye} label={formatNumber(sightingCount)} />
        )
      }
      selected={id === selectedId}
      accessibilityLabel={`${name.text}, ${dateText}, ${t('common.sightingCount', { count: sightingCount })}`}
      onPress={() => openObservation(id)}
    />
  );
}
