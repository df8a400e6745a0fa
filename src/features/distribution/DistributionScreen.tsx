import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { parseFilterParams } from '@/core/observation/filterParams';

import { DistributionView } from './DistributionView';
import { useFilterTitle } from './useFilterTitle';

export function DistributionScreen(): ReactNode {
  const filter = parseFilterParams(useLocalSearchParams());
  const title = useFilterTitle(filter);

  return (
    <Screen>
      <ScreenHeader title={title?.text} scientific={title?.isItalic} onBack={router.back} />
      <DistributionView filter={filter} />
    </Screen>
  );
}
