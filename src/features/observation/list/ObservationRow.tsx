import type { ReactNode } from 'react';

import { HighlightedText } from '@/components/HighlightedText';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { useMediaUri } from '@/services/useMediaUri';
import type { ObservationSummary } from '@/types/observation';

interface ObservationRowProps {
  observation: ObservationSummary;
  /** Highlighted in the name. */
  searchText?: string;
  onPress: () => void;
}

export function ObservationRow({
  observation,
  searchText = '',
  onPress,
}: ObservationRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecent } = useDateFormatter();
  const getObservationName = useObservationName();
  const thumbnailUri = useMediaUri(observation.coverThumbUri);
  const { text, isItalic } = getObservationName(observation);
  const countText = t('common.sightingCount', { count: observation.sightingCount });

  return (
    <ListRow
      leading={<Thumbnail uri={thumbnailUri} />}
      title={<HighlightedText text={text} query={searchText} scientific={isItalic} />}
      subtitle={`${formatRecent(observation.lastObservedAt)} · ${countText}`}
      onPress={onPress}
    />
  );
}
