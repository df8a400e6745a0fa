import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { HighlightedText } from '@/components/HighlightedText';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Thumbnail';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { findOtherLanguageMatch } from '@/core/taxonomy/nameMatching';
import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';
import type { TaxonListItem } from '@/db/taxa/taxonListItems';
import { useMediaUri } from '@/services/useMediaUri';

import { getGroupIcon } from '../getGroupIcon';
import { TaxonCaption } from '../TaxonCaption';

interface TaxonRowProps {
  taxon: TaxonListItem;
  /** Highlighted in the names. */
  query?: string;
  onPress?: () => void;
  trailing?: ReactNode;
  selected?: boolean;
  showChevron?: boolean;
}

export function TaxonRow({ taxon, query = '', ...rowProps }: TaxonRowProps): ReactNode {
  const { t, language } = useTranslation();
  const coverUri = useMediaUri(taxon.coverThumbUri);
  const { text, isItalic } = getTaxonDisplayName(taxon, language);
  const otherMatch = findOtherLanguageMatch(taxon, query, language);
  const isBadgeBelow = useBreakpoint().isNarrow || Boolean(rowProps.trailing);
  const seenBadge = taxon.sightingCount > 0 && (
    <Badge
      label={t('taxonomy.picker.seenCount', { total: taxon.sightingCount })}
      style={isBadgeBelow && styles.badgeBelow}
    />
  );

  return (
    <ListRow
      {...rowProps}
      leading={<Thumbnail uri={coverUri} fallbackIcon={getGroupIcon(taxon.pathNames)} />}
      title={<HighlightedText text={text} query={query} scientific={isItalic} />}
      subtitle={<TaxonCaption taxon={taxon} query={query} showRank={taxon.rank !== 'species'} />}
      accessory={!isBadgeBelow && seenBadge}
    >
      {otherMatch && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`taxonomy.languagePrefix.${otherMatch.language}`)}{' '}
          <HighlightedText text={otherMatch.name} query={query} />
        </AppText>
      )}
      {isBadgeBelow && seenBadge}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badgeBelow: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
