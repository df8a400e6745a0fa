import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { fontAssets } from '@/core/theme/fonts';
import type { Services } from '@/services/services';
import { AppProviders } from '@/shell/AppProviders';
import { DatabaseProvider } from '@/shell/DatabaseProvider';
import { StartupErrorScreen } from '@/shell/StartupErrorScreen';
import { useStartup } from '@/shell/useStartup';
import { createSettingsStore } from '@/stores/settingsStore';

interface AppProps {
  createServices: () => Services;
}

export function App({ createServices }: AppProps): ReactNode {
  const [services] = useState(createServices);
  const [settingsStore] = useState(() => createSettingsStore(services.keyValueStorage));
  const { startup, retryStartup } = useStartup(services, settingsStore);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app runs with the system fonts.
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <AppProviders services={services} settingsStore={settingsStore}>
      {startup.status === 'ready' ? (
        <DatabaseProvider database={startup.database}>
          <ExpoRoot context={require.context('../app')} />
        </DatabaseProvider>
      ) : (
        <StartupErrorScreen error={startup.error} onRetry={retryStartup} />
      )}
    </AppProviders>
  );
}
