import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { spacing } from '@/core/theme/tokens';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { DRAFTS_QUERY_KEY } from '@/features/observation/draft/DraftProvider';

import { AllDraftsOverlay } from './AllDraftsOverlay';
import { DiscardDraftDialog } from './DiscardDraftDialog';
import { DraftListRow } from './DraftListRow';
import { type DraftSummary, listDraftSummaries } from './listDraftSummaries';
import { useDraftCount } from './useDraftCount';

const MAX_INLINE_COUNT = 3;

/** The most recent drafts. Renders nothing when there are none. */
export function DraftList(): ReactNode {
  const { t } = useTranslation();
  const [isOverlayVisible, setIsOverlayVisible] = useState(false);
  const [summaryToDiscard, setSummaryToDiscard] = useState<DraftSummary | null>(null);
  const draftCount = useDraftCount();
  const {
    data: summaries,
    isError,
    refetch,
  } = useDatabaseQuery([DRAFTS_QUERY_KEY, 'recent'], (database) =>
    listDraftSummaries(database, MAX_INLINE_COUNT),
  );

  if (isOverlayVisible && summaries?.length === 0) setIsOverlayVisible(false);
  if (isError) {
    const retryAction = { label: t('common.retry'), onPress: () => void refetch() };
    return (
      <View style={styles.section}>
        <Banner tone="error" message={t('capture.drafts.loadFailed')} actions={[retryAction]} />
      </View>
    );
  }
  if (!summaries?.length) return null;

  return (
    <View style={styles.section}>
      <SectionLabel title={t('capture.drafts.title')} />
      <ListGroup>
        {summaries.map((summary) => (
          <DraftListRow key={summary.id} summary={summary} onDiscard={setSummaryToDiscard} />
        ))}
        {draftCount > MAX_INLINE_COUNT && (
          <ListRow
            title={t('capture.drafts.showAll', { total: draftCount })}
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
