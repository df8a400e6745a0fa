import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { HighlightedText } from '@/components/HighlightedText';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { preventLineBreaks } from '@/core/text/whitespace';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { TaxonTotals } from '@/db/search/taxonTotals';
import { getPathIcon } from '@/features/taxonomy/getGroupIcon';
import { TaxonCaption } from '@/features/taxonomy/TaxonCaption';
import { useMediaUri } from '@/services/useMediaUri';

import { formatDateSpan } from './speciesListText';

interface SpeciesRowProps {
  entry: TaxonTotals;
  /** Highlighted in the names. */
  searchText?: string;
  onPress: () => void;
}

export function SpeciesRow({ entry, searchText = '', onPress }: SpeciesRowProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { hasLargeFont } = useBreakpoint();
  const getObservationName = useObservationName();
  const coverUri = useMediaUri(entry.coverThumbUri);
  const taxon = entry.path.at(-1) ?? null;
  const { text, isItalic } = getObservationName({ taxon, commonNames: [] });
  const countText = t('common.sightingCount', { count: entry.sightingCount });
  // No-break spaces let the line wrap only between the two dates.
  const dateText = formatDateSpan(entry.firstObservedAt, entry.lastObservedAt, (observedAt) =>
    preventLineBreaks(formatDate(observedAt)),
  );

  return (
    <ListRow
      leading={
        !hasLargeFont && (
          <Thumbnail uri={coverUri} size={56} fallbackIcon={getPathIcon(entry.path)} />
        )
      }
      title={<HighlightedText text={text} query={searchText} scientific={isItalic} />}
      subtitle={
        taxon && (
          <TaxonCaption taxon={taxon} query={searchText} showRank={taxon.rank !== 'species'} />
        )
      }
      accessory={!hasLargeFont && <Badge icon={Eye} label={formatNumber(entry.sightingCount)} />}
      accessibilityLabel={`${text}, ${countText}, ${dateText}`}
      onPress={onPress}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {hasLargeFont ? `${countText}\n${dateText}` : dateText}
      </AppText>
    </ListRow>
  );
}
