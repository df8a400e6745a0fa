import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { fontAssets } from '@/core/theme/fonts';
import type { Services } from '@/services/services';
import { createSettingsStore } from '@/stores/settingsStore';

import { AppProviders } from './AppProviders';
import { DatabaseProvider } from './DatabaseProvider';
import { StartupErrorScreen } from './StartupErrorScreen';
import { useStartup } from './useStartup';

interface StartupGateProps extends PropsWithChildren {
  createServices: () => Services;
}

/** Keeps the splash screen visible until the fonts, the settings and the database are ready. */
export function StartupGate({ createServices, children }: StartupGateProps): ReactNode {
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
        <DatabaseProvider database={startup.database}>{children}</DatabaseProvider>
      ) : (
        <StartupErrorScreen error={startup.error} onRetry={retryStartup} />
      )}
    </AppProviders>
  );
}
