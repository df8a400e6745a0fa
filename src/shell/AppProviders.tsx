import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { I18nProvider } from '@/core/i18n/I18nProvider';
import { type DeviceLocale, resolveLocale } from '@/core/i18n/resolveLocale';
import { palettes } from '@/core/theme/colors';
import { ThemeProvider } from '@/core/theme/ThemeProvider';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/useServices';
import { type SettingsStore, SettingsStoreContext } from '@/stores/settingsStore';

import { DateFormatterProvider } from './DateFormatterProvider';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  settingsStore: SettingsStore;
}

/** The providers that work without a database. */
export function AppProviders({ services, settingsStore, children }: AppProvidersProps): ReactNode {
  const { language, theme } = useStore(settingsStore, (state) => state.settings);
  const deviceLocales = useDeviceLocales(services);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;

  useEffect(() => {
    services.appearance.setNativeTheme(theme);
  }, [services, theme]);

  return (
    <ServicesContext value={services}>
      <SettingsStoreContext value={settingsStore}>
        <I18nProvider {...resolveLocale(language, deviceLocales)}>
          <ThemeProvider colorScheme={colorScheme}>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            <SafeAreaProvider
              initialMetrics={initialWindowMetrics}
              // Visible between the splash screen and the router's first screen.
              style={{ backgroundColor: palettes[colorScheme].background }}
            >
              <DateFormatterProvider>{children}</DateFormatterProvider>
            </SafeAreaProvider>
          </ThemeProvider>
        </I18nProvider>
      </SettingsStoreContext>
    </ServicesContext>
  );
}

/** Android keeps the app running while the user changes the system language. */
function useDeviceLocales({ appState, getDeviceLocales }: Services): DeviceLocale[] {
  const [deviceLocales, setDeviceLocales] = useState(getDeviceLocales);
  useEffect(
    () => appState.subscribe(() => setDeviceLocales(getDeviceLocales())),
    [appState, getDeviceLocales],
  );
  return deviceLocales;
}
