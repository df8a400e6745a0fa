import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { StartupGate } from '@/shell/StartupGate';

export function App({ createServices }: { createServices: () => Services }): ReactNode {
  return (
    <StartupGate createServices={createServices}>
      <ExpoRoot context={require.context('../app')} />
    </StartupGate>
  );
}
