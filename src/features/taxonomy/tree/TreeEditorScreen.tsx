import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { FormColumn } from '@/components/layout/FormColumn';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { TreeOutline } from './TreeOutline';
import { type TreeOverlay, TreeOverlays } from './TreeOverlays';
import { useTreeExpansion } from './useTreeExpansion';

export function TreeEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { taxonId } = useLocalSearchParams<{ taxonId?: string }>();
  const expansion = useTreeExpansion(taxonId ?? null);
  const [overlay, setOverlay] = useState<TreeOverlay | null>(null);

  function openAddRoot(): void {
    setOverlay({ kind: 'addRoot' });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('taxonomy.tree.title')}
        onBack={router.back}
        actions={
          <>
            <IconButton
              icon={Search}
              accessibilityLabel={t('taxonomy.tree.find')}
              onPress={() => setOverlay({ kind: 'find' })}
            />
            <IconButton
              icon={Plus}
              accessibilityLabel={t('taxonomy.tree.addRoot')}
              onPress={openAddRoot}
            />
          </>
        }
      />
      <FormColumn style={styles.column}>
        <TreeOutline
          expansion={expansion}
          onOpenMenu={(node) => setOverlay({ kind: 'menu', node })}
          emptyState={
            <EmptyState
              title={t('taxonomy.tree.emptyTitle')}
              message={t('taxonomy.tree.emptyMessage')}
              action={{ label: t('taxonomy.tree.addRoot'), icon: Plus, onPress: openAddRoot }}
            />
          }
        />
      </FormColumn>
      <TreeOverlays
        overlay={overlay}
        onChangeOverlay={setOverlay}
        onRevealTaxon={expansion.revealTaxon}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
