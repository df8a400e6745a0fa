import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { FormColumn } from '@/components/layout/FormColumn';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';

import { TaxonChildList, type TaxonSelectionProps } from './TaxonChildList';
import { TaxonSearchResults } from './TaxonSearchResults';

interface TaxonBrowserProps extends TaxonSelectionProps {
  /** The open group, which covers the search results. Undefined until the user opens one. */
  groupId: string | null | undefined;
  topLevelHeader: ReactNode;
  renderSearchFooter?: (query: string) => ReactNode;
  onSearch: () => void;
}

/** Owns the search text, which would reach the input one render late through the portal. */
export function TaxonBrowser({
  groupId,
  topLevelHeader,
  renderSearchFooter,
  onSearch,
  ...selectionProps
}: TaxonBrowserProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  function changeSearchText(text: string): void {
    setSearchText(text);
    if (groupId !== undefined) onSearch();
  }

  return (
    <FormColumn style={styles.column}>
      <View style={styles.searchField}>
        <SearchField
          value={searchText}
          onChangeText={changeSearchText}
          placeholder={t('taxonomy.picker.search')}
          autoFocus
        />
      </View>
      {query !== '' && groupId === undefined ? (
        <TaxonSearchResults
          {...selectionProps}
          query={query}
          footer={renderSearchFooter?.(query)}
        />
      ) : (
        <TaxonChildList
          {...selectionProps}
          groupId={groupId ?? null}
          topLevelHeader={topLevelHeader}
        />
      )}
    </FormColumn>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
