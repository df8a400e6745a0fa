import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormColumn } from '@/components/layout/FormColumn';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { ListGroupItem } from '@/components/ListGroupItem';
import { FullScreenOverlay } from '@/components/overlay/FullScreenOverlay';
import { QueryContent } from '@/components/QueryContent';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { DRAFTS_QUERY_KEY } from '@/features/observation/draft/DraftProvider';

import { DraftListRow } from './DraftListRow';
import { type DraftSummary, listDraftSummaries } from './listDraftSummaries';

interface AllDraftsOverlayProps {
  onDiscard: (summary: DraftSummary) => void;
  onClose: () => void;
}

export function AllDraftsOverlay({ onDiscard, onClose }: AllDraftsOverlayProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const query = useDatabaseQuery([DRAFTS_QUERY_KEY, 'all'], (database) =>
    listDraftSummaries(database),
  );

  return (
    <FullScreenOverlay visible onClose={onClose}>
      <Screen>
        <ScreenHeader title={t('capture.drafts.title')} onBack={onClose} />
        <QueryContent query={query}>
          {(summaries) => (
            <FormColumn style={styles.column}>
              <FlashList
                data={summaries}
                keyExtractor={({ id }) => id}
                contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
                renderItem={({ item, index }) => (
                  <ListGroupItem index={index} count={summaries.length}>
                    <DraftListRow summary={item} onDiscard={onDiscard} />
                  </ListGroupItem>
                )}
              />
            </FormColumn>
          )}
        </QueryContent>
      </Screen>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
