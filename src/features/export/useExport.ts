import { useState } from 'react';

import { type Task, useTask } from '@/components/task/useTask';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { getErrorMessageKey } from '@/core/i18n/getErrorMessageKey';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabase } from '@/db/hooks/useDatabase';
import { useServices } from '@/services/useServices';
import type { ObservationFilter } from '@/types/observation';

import { type ExportOptions, exportSightings } from './exportSightings';

export function useExport(filter: ObservationFilter): {
  task: Task<ExportOptions>;
  errorMessage: string | null;
} {
  const translator = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const { showSaved } = useSaveFeedback();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { t } = translator;

  const task = useTask(
    (options: ExportOptions, reportProgress) => {
      setErrorMessage(null);
      const request = { ...options, filter };
      return exportSightings({ database, services, translator }, request, reportProgress);
    },
    {
      onSuccess: (file) => {
        // The share sheet does not report whether the file was sent, so it gets no confirmation.
        if (file?.destination === 'directory') {
          showSaved(t('exportRecords.saved', { fileName: file.fileName }));
        }
      },
      onError: (error) => setErrorMessage(t(getErrorMessageKey(error, 'exportRecords.failed'))),
    },
  );
  return { task, errorMessage };
}
