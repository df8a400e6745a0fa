import { useEffect, useState } from 'react';

import type { Database } from '@/db/database';
import { openDatabase } from '@/db/openDatabase';
import { seedStarterTree } from '@/db/taxa/seedStarterTree';
import type { Services } from '@/services/services';
import type { SettingsStore } from '@/stores/settingsStore';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; database: Database }
  | { status: 'failed'; error: unknown };

export function useStartup(
  services: Services,
  settingsStore: SettingsStore,
): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (isLoading) void startApp(services, settingsStore).then(setStartup);
  }, [isLoading, services, settingsStore]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}

async function startApp(services: Services, settingsStore: SettingsStore): Promise<Startup> {
  try {
    await settingsStore.getState().loadSettings();
    const database = await openDatabase(await services.openSqlDriver());
    await seedStarterTree(database);
    return { status: 'ready', database };
  } catch (error) {
    return { status: 'failed', error };
  }
}
