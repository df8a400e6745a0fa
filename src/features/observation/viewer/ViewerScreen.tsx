import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ThemeProvider } from '@/core/theme/ThemeProvider';

import { MediaViewer } from './MediaViewer';
import { ObservationFallback } from '../ObservationFallback';
import { useObservation } from '../useObservation';

export function ViewerScreen(): ReactNode {
  const { observationId = '', mediaId } = useLocalSearchParams<{
    observationId?: string;
    mediaId?: string;
  }>();
  const query = useObservation(observationId);

  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      {query.data ? (
        <Screen edges={[]}>
          <MediaViewer
            items={query.data.media}
            initialMediaId={mediaId}
            onClose={() => router.back()}
          />
        </Screen>
      ) : (
        <ObservationFallback query={query} onBack={router.back} />
      )}
    </ThemeProvider>
  );
}
