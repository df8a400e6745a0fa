import type { FlashListRef } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { spacing } from '@/core/theme/tokens';
import { MAX_RESULT_COUNT } from '@/db/taxa/searchTaxa';
import type { TaxonListItem } from '@/db/taxa/taxonListItems';

import { TaxonList } from '../TaxonList';
import type { TaxonSelectionProps } from './TaxonChildList';
import { TaxonRow } from './TaxonRow';
import { useTaxonSearch } from './useTaxonSearch';

interface TaxonSearchResultsProps extends Omit<TaxonSelectionProps, 'onOpenGroup'> {
  query: string;
  footer: ReactNode;
  /** Without it, a group has no button that opens it. */
  onOpenGroup?: (groupId: string) => void;
}

export function TaxonSearchResults({
  query,
  footer,
  selectedId,
  onSelect,
  onOpenGroup,
}: TaxonSearchResultsProps): ReactNode {
  const { t, language } = useTranslation();
  const results = useTaxonSearch(query);
  const listRef = useRef<FlashListRef<TaxonListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderRow(taxon: TaxonListItem): ReactNode {
    const name = getTaxonDisplayName(taxon, language).text;
    return (
      <TaxonRow
        taxon={taxon}
        query={query}
        selected={taxon.id === selectedId}
        onPress={() => onSelect(taxon)}
        trailing={
          taxon.hasChildren &&
          onOpenGroup && (
            <IconButton
              icon={ChevronRight}
              variant="tonal"
              accessibilityLabel={t('taxonomy.picker.openGroup', { name })}
              onPress={() => onOpenGroup(taxon.id)}
            />
          )
        }
      />
    );
  }

  return (
    <QueryContent query={results}>
      {(taxa) => (
        <TaxonList
          ref={listRef}
          taxa={taxa}
          renderRow={renderRow}
          footer={
            <View style={styles.footer}>
              {taxa.length === 0 && (
                <AppText color="onSurfaceVariant">
                  {t('taxonomy.picker.noResults', { query })}
                </AppText>
              )}
              {taxa.length >= MAX_RESULT_COUNT && (
                <AppText color="onSurfaceVariant">{t('taxonomy.picker.moreResults')}</AppText>
              )}
              {footer}
            </View>
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
