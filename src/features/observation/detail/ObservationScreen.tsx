import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ObservationDetailView } from './ObservationDetailView';

export function ObservationScreen(): ReactNode {
  const { observationId } = useLocalSearchParams<{ observationId: string }>();

  return (
    <ObservationDetailView
      observationId={observationId}
      onBack={router.back}
      onRemoved={showSuccessor}
    />
  );
}

function showSuccessor(successorId: string | null): void {
  if (successorId === null) router.back();
  else router.setParams({ observationId: successorId });
}
