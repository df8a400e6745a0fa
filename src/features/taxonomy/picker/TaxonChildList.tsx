import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { QueryContent } from '@/components/QueryContent';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { spacing } from '@/core/theme/tokens';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listChildTaxa, type TaxonListItem } from '@/db/taxa/taxonListItems';
import type { TaxonSummary } from '@/types/taxon';

import { TaxonBreadcrumb } from '../TaxonBreadcrumb';
import { TaxonList } from '../TaxonList';
import { useTaxonPath } from '../useTaxonPath';
import { TaxonRow } from './TaxonRow';

export interface TaxonSelectionProps {
  selectedId: string | null;
  onSelect: (taxon: TaxonSummary) => void;
  /** A null `groupId` opens the top level. */
  onOpenGroup: (groupId: string | null) => void;
}

interface TaxonChildListProps extends TaxonSelectionProps {
  groupId: string | null;
  /** Shown above the roots. */
  topLevelHeader: ReactNode;
}

export function TaxonChildList({
  groupId,
  topLevelHeader,
  selectedId,
  onSelect,
  onOpenGroup,
}: TaxonChildListProps): ReactNode {
  const { t, language } = useTranslation();
  const path = useTaxonPath(groupId).data ?? [];
  const children = useDatabaseQuery(['taxa', 'children', groupId, language], (database) =>
    listChildTaxa(database, groupId, language),
  );
  const group = path.at(-1);
  const groupName = group && getTaxonDisplayName(group, language);
  const isEmpty = children.data?.length === 0;

  const header =
    groupId === null ? (
      <View style={styles.topLevelHeader}>
        {topLevelHeader}
        <SectionLabel title={t(isEmpty ? 'taxonomy.tree.emptyTitle' : 'taxonomy.picker.browse')} />
      </View>
    ) : (
      <View style={styles.groupHeader}>
        <TaxonBreadcrumb
          rootLabel={t('taxonomy.topLevel')}
          ancestors={path.slice(0, -1)}
          onSelect={onOpenGroup}
        />
        <AppText variant="headline" accessibilityRole="header" scientific={groupName?.isItalic}>
          {groupName?.text}
        </AppText>
      </View>
    );

  function renderRow(taxon: TaxonListItem): ReactNode {
    return (
      <TaxonRow
        taxon={taxon}
        selected={taxon.id === selectedId}
        showChevron={taxon.hasChildren}
        onPress={() => (taxon.hasChildren ? onOpenGroup(taxon.id) : onSelect(taxon))}
      />
    );
  }

  return (
    <>
      <QueryContent query={children}>
        {(taxa) => <TaxonList key={groupId} taxa={taxa} renderRow={renderRow} header={header} />}
      </QueryContent>
      {group && groupName && (
        <BottomBar>
          <Button
            label={t('taxonomy.picker.choose', { name: groupName.text })}
            onPress={() => onSelect(group)}
          />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  topLevelHeader: { gap: spacing.md, paddingBottom: spacing.sm },
  groupHeader: { paddingBottom: spacing.md },
});
