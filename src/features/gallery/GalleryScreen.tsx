import { type ReactNode, useState } from 'react';

import { FloatingAddButton } from '@/components/FloatingAddButton';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { ObservationGrid } from '@/features/observation/list/ObservationGrid';
import { useObservationCounts } from '@/features/observation/list/useObservationCounts';

import { GalleryEmptyState } from './GalleryEmptyState';
import { GalleryHeader } from './GalleryHeader';

export function GalleryScreen(): ReactNode {
  const { t } = useTranslation();
  const counts = useObservationCounts({});
  const [, setIsCaptureVisible] = useState(false);
  const isEmpty = counts?.observationCount === 0;

  return (
    <Screen>
      <ObservationGrid
        filter={{}}
        hasMonthHeadings
        header={<GalleryHeader counts={counts} />}
        emptyState={<GalleryEmptyState onCapture={() => setIsCaptureVisible(true)} />}
      />
      {!isEmpty && (
        <FloatingAddButton
          accessibilityLabel={t('gallery.newObservation')}
          onPress={() => setIsCaptureVisible(true)}
        />
      )}
    </Screen>
  );
}
