import { useState } from 'react';

import { type Task, useTask } from '@/components/task/useTask';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { setLastBackup } from '@/db/backup/backupStatus';
import { useDatabase } from '@/db/hooks/useDatabase';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { useServices } from '@/services/useServices';

import { type BackupRequest, createBackup, type CreatedBackup } from '../create/createBackup';

interface BackupFlow {
  task: Task<BackupRequest>;
  backup: CreatedBackup | null;
  /** The share sheet also resolves when it is cancelled, so only the user knows that a copy exists. */
  confirmSharedBackup: (backup: CreatedBackup) => void;
  closeResult: () => void;
}

export function useBackupFlow(onErrorChange: (error: Error | null) => void): BackupFlow {
  const database = useDatabase();
  const services = useServices();
  const { showSaveError } = useSaveFeedback();
  const [backup, setBackup] = useState<CreatedBackup | null>(null);

  const task = useTask(
    async (request: BackupRequest, reportProgress) => {
      onErrorChange(null);
      const createdBackup = await createBackup({ database, services }, request, reportProgress);
      if (createdBackup?.file.destination === 'directory') {
        await setLastBackup(database, createdBackup.manifest);
        services.haptics.playSuccess();
      }
      return createdBackup;
    },
    { onSuccess: setBackup, onError: onErrorChange },
  );

  const confirmation = useDatabaseMutation(setLastBackup, {
    onSuccess: () => {
      services.haptics.playSuccess();
      setBackup(null);
    },
    onError: showSaveError,
  });

  return {
    task,
    backup,
    confirmSharedBackup: ({ manifest }) => confirmation.mutate(manifest),
    closeResult: () => setBackup(null),
  };
}
