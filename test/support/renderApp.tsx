import { act, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Database } from '@/db/database';
import { AppProviders } from '@/shell/AppProviders';
import { DatabaseProvider } from '@/shell/DatabaseProvider';
import { RootLayout } from '@/shell/RootLayout';
import { createSettingsStore } from '@/stores/settingsStore';
import type { Settings } from '@/types/settings';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';

import { createTestDatabase } from './createTestDatabase';

export type User = ReturnType<typeof userEvent.setup>;
export type RenderedApp = Awaited<ReturnType<typeof renderRoutes>>;

export interface RenderOptions {
  url?: string;
  database?: Database;
  services?: FakeServices;
  settings?: Partial<Settings>;
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function renderRoutes(routes: Parameters<typeof renderRouter>[0], options: RenderOptions) {
  const services = options.services ?? createFakeServices();
  const database = options.database ?? (await createTestDatabase());
  const settingsStore = createSettingsStore(services.keyValueStorage);
  await settingsStore.getState().loadSettings();
  await settingsStore.getState().updateSettings(options.settings ?? {});

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services} settingsStore={settingsStore}>
        <DatabaseProvider database={database}>{children}</DatabaseProvider>
      </AppProviders>
    );
  }

  const view = renderRouter(routes, { initialUrl: options.url ?? '/', wrapper: Wrapper });
  await advanceTime(0);
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync });
  return { view, user, services, database, settingsStore };
}

/** Renders the real routes on real SQLite. */
export function renderApp(options: RenderOptions = {}) {
  return renderRoutes('./app', options);
}

/** Renders `element` as the only screen, inside all of the app's providers. */
export function renderInApp(element: ReactElement, options: RenderOptions = {}) {
  return renderRoutes({ _layout: () => <RootLayout />, index: () => element }, options);
}
