import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { countDraftRows } from '@/db/drafts/draftRows';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { DRAFTS_QUERY_KEY } from '@/features/observation/draft/DraftProvider';

import { AllDraftsOverlay } from './AllDraftsOverlay';
import { DiscardDraftDialog } from './DiscardDraftDialog';
import { DraftListRow } from './DraftListRow';
import { type DraftSummary, listDraftSummaries } from './listDraftSummaries';

const MAX_INLINE_COUNT = 3;

/** The most recent drafts. Renders nothing when there are none. */
export function DraftList(): ReactNode {
  const { t } = useTranslation();
  const [isOverlayVisible, setIsOverlayVisible] = useState(false);
  const [summaryToDiscard, setSummaryToDiscard] = useState<DraftSummary | null>(null);
  const { data, isError, refetch } = useDatabaseQuery(
    [DRAFTS_QUERY_KEY, 'recent'],
    async (database) => ({
      summaries: await listDraftSummaries(database, MAX_INLINE_COUNT),
      count: await countDraftRows(database),
    }),
  );

  if (isOverlayVisible && data?.count === 0) setIsOverlayVisible(false);
  if (isError) {
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <View style={styles.section}>
        <Banner tone="error" message={t('capture.drafts.loadFailed')} actions={[retryAction]} />
      </View>
    );
  }
  if (!data || data.count === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel title={t('capture.drafts.title')} />
      <ListGroup>
        {data.summaries.map((summary) => (
          <DraftListRow key={summary.id} summary={summary} onDiscard={setSummaryToDiscard} />
        ))}
        {data.count > MAX_INLINE_COUNT && (
          <ListRow
            title={t('capture.drafts.showAll', { total: data.count })}
            showChevron
            onPress={() => setIsOverlayVisible(true)}
          />
        )}
      </ListGroup>
      {isOverlayVisible && (
        <AllDraftsOverlay
          onDiscard={setSummaryToDiscard}
          onClose={() => setIsOverlayVisible(false)}
        />
      )}
      {summaryToDiscard && (
        <DiscardDraftDialog summary={summaryToDiscard} onClose={() => setSummaryToDiscard(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
