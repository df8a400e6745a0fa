import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import type { PinnedObservation } from '@/db/distribution/pinQueries';
import { openObservation } from '@/features/observation/navigation';
import { useMediaUri } from '@/services/useMediaUri';

interface PinnedObservationRowProps {
  observation: PinnedObservation;
  onOpenIn: () => void;
}

export function PinnedObservationRow({
  observation,
  onOpenIn,
}: PinnedObservationRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDateTime, formatDayInline } = useDateFormatter();
  const getObservationName = useObservationName();
  const thumbnailUri = useMediaUri(observation.coverThumbUri);
  const { id, sightingCount, observedAt } = observation;
  const name = getObservationName(observation);

  return (
    <ListRow
      leading={<Thumbnail uri={thumbnailUri} tone="primary" />}
      title={
        <AppText variant="tile" scientific={name.isItalic}>
          {name.text}
        </AppText>
      }
      subtitle={
        sightingCount === 1
          ? formatShortDateTime(observedAt)
          : t('distribution.lastSeen', { times: sightingCount, date: formatDayInline(observedAt) })
      }
      onPress={() => openObservation(id)}
      trailing={
        <IconButton
          icon={ExternalLink}
          color="primary"
          accessibilityLabel={t('map.openIn.title')}
          onPress={onOpenIn}
        />
      }
    />
  );
}
