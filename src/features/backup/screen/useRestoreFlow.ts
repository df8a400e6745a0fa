import { useEffect, useState } from 'react';

import { type Task, useTask } from '@/components/task/useTask';
import { useDatabase } from '@/db/hooks/useDatabase';
import { useServices } from '@/services/useServices';

import { applyRestore, type RestoreRequest, type RestoreResult } from '../restore/applyRestore';
import { previewRestore, type RestorePreview } from '../restore/previewRestore';
import { discardFile } from '../restore/workingFiles';

interface RestoreFlow {
  /** Asks for a file, and ends with `preview`. */
  previewTask: Task<void>;
  preview: RestorePreview | null;
  closePreview: () => void;
  /** Ends with `result`, or keeps `preview` and sets `applyError`. */
  applyTask: Task<RestoreRequest>;
  applyError: Error | null;
  result: RestoreResult | null;
}

export function useRestoreFlow(onPreviewErrorChange: (error: Error | null) => void): RestoreFlow {
  const database = useDatabase();
  const { documentPicker, fileSystem, haptics } = useServices();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [applyError, setApplyError] = useState<Error | null>(null);
  const [result, setResult] = useState<RestoreResult | null>(null);

  useEffect(() => {
    if (preview) return () => void discardFile(fileSystem, preview.workingCopyUri);
  }, [fileSystem, preview]);

  const previewTask = useTask<RestorePreview | null>(
    async (_variables, reportProgress) => {
      onPreviewErrorChange(null);
      setApplyError(null);
      const file = await documentPicker.pickFile();
      return file && previewRestore({ database, fileSystem }, file, reportProgress);
    },
    { onSuccess: setPreview, onError: onPreviewErrorChange },
  );

  const applyTask = useTask(
    (request: RestoreRequest, reportProgress) =>
      applyRestore({ database, fileSystem }, request, reportProgress),
    {
      onSuccess: (restoreResult) => {
        haptics.playSuccess();
        setResult(restoreResult);
        setPreview(null);
      },
      onError: setApplyError,
    },
  );

  return {
    previewTask,
    preview,
    closePreview: () => setPreview(null),
    applyTask,
    applyError,
    result,
  };
}
