import { useEffect } from 'react';

import { useDatabase } from '@/db/hooks/useDatabase';
import { useServices } from '@/services/useServices';

import { cleanUpMediaFiles } from './cleanUpMediaFiles';

/** Runs the clean-up when the app leaves the foreground, where it cannot delay a capture. */
export function useMediaCleanUp(): void {
  const database = useDatabase();
  const { appState, fileSystem, keyValueStorage } = useServices();

  useEffect(
    () =>
      appState.subscribe(() => {
        if (appState.isForeground()) return;
        // A failure only leaves files for the next run.
        cleanUpMediaFiles({ database, fileSystem }, keyValueStorage).catch(() => undefined);
      }),
    [appState, database, fileSystem, keyValueStorage],
  );
}
