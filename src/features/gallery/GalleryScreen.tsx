import { type ReactNode, useState } from 'react';

import { FloatingAddButton } from '@/components/FloatingAddButton';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { CaptureSheet } from '@/features/capture/CaptureSheet';
import { DraftList } from '@/features/capture/drafts/DraftList';
import { useDraftCount } from '@/features/capture/drafts/useDraftCount';
import { ObservationGrid } from '@/features/observation/list/ObservationGrid';
import { ObservationSplitView } from '@/features/observation/list/ObservationSplitView';
import { useObservationCounts } from '@/features/observation/list/useObservationCounts';
import { useObservationPages } from '@/features/observation/list/useObservationPages';

import { GalleryEmptyState } from './GalleryEmptyState';
import { GalleryHeader } from './GalleryHeader';

export function GalleryScreen(): ReactNode {
  const { t } = useTranslation();
  const counts = useObservationCounts({});
  const draftCount = useDraftCount();
  const newestObservation = useObservationPages({}).query.data?.[0];
  const [isCaptureVisible, setIsCaptureVisible] = useState(false);
  // Drafts can push the empty state's Capture button out of view.
  const showsAddButton = counts?.observationCount !== 0 || draftCount > 0;

  return (
    <ObservationSplitView defaultObservationId={newestObservation?.id}>
      <Screen>
        <ObservationGrid
          filter={{}}
          hasMonthHeadings
          header={
            <>
              <GalleryHeader counts={counts} />
              <DraftList />
            </>
          }
          emptyState={<GalleryEmptyState onCapture={() => setIsCaptureVisible(true)} />}
        />
        {showsAddButton && (
          <FloatingAddButton
            accessibilityLabel={t('gallery.newObservation')}
            onPress={() => setIsCaptureVisible(true)}
          />
        )}
        <CaptureSheet visible={isCaptureVisible} onClose={() => setIsCaptureVisible(false)} />
      </Screen>
    </ObservationSplitView>
  );
}
