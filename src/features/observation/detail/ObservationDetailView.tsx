import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';

import { DetailContent } from './DetailContent';
import { useDisplayedObservation } from './useDisplayedObservation';
import { ObservationFallback } from '../ObservationFallback';

interface ObservationDetailViewProps {
  observationId: string;
  /** Absent when the view is a pane beside a list. */
  onBack?: () => void;
  /** Adds a close button to a pane. */
  onClose?: () => void;
  /** `successorId` is the target of a merge, or null after a deletion. */
  onRemoved: (successorId: string | null) => void;
}

export function ObservationDetailView({
  observationId,
  onBack,
  onClose,
  onRemoved,
}: ObservationDetailViewProps): ReactNode {
  const query = useDisplayedObservation(observationId);
  const insets = useSafeAreaInsets();
  // A pane starts below the status bar, whose one style cannot suit both a photo and the list.
  const isPane = onBack === undefined;

  if (!query.data) {
    return <ObservationFallback query={query} onBack={onBack} onClose={onClose} />;
  }

  return (
    <Screen edges={isPane ? ['top', 'right'] : ['left', 'right']}>
      <DetailContent
        key={observationId}
        observation={query.data}
        topInset={isPane ? 0 : insets.top}
        onBack={onBack}
        onClose={onClose}
        onRemoved={onRemoved}
      />
    </Screen>
  );
}
