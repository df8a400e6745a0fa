import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type Task, useTask } from '@/components/task/useTask';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { isStorageFullError } from '@/core/isStorageFullError';
import { useDatabase } from '@/db/hooks/useDatabase';
import { writeImportRows } from '@/db/import/importWrites';
import type { PickedFile } from '@/services/documentPicker';
import { useServices } from '@/services/useServices';

import {
  type ImportErrorCode,
  type ImportSource,
  type ImportStep,
  openFile,
  previewSource,
  type StepResult,
} from './importStep';
import type { ImportPlan } from '../plan/importPlanner';

export type FileErrorCode = ImportErrorCode | 'unreadable';

export interface ImportFlow {
  /** Undefined until a file has been opened. */
  step: ImportStep | undefined;
  errorCode: FileErrorCode | null;
  isPickingFile: boolean;
  pickFile: () => void;
  replaceStep: (step: ImportStep) => void;
  popStep: () => void;
  openTask: Task<PickedFile>;
  previewTask: Task<ImportSource>;
  writeTask: Task<ImportPlan>;
}

export function useImportFlow(): ImportFlow {
  const database = useDatabase();
  const { documentPicker, fileSystem, haptics } = useServices();
  const { showSaveError } = useSaveFeedback();
  const [steps, setSteps] = useState<ImportStep[]>([]);
  const [errorCode, setErrorCode] = useState<FileErrorCode | null>(null);

  function rejectFile(code: FileErrorCode): void {
    setSteps([]);
    setErrorCode(code);
  }

  const readCallbacks = {
    onSuccess: (result: StepResult): void =>
      result.ok
        ? setSteps((previousSteps) => [...previousSteps, result.step])
        : rejectFile(result.errorCode),
    onError: (error: Error): void =>
      isStorageFullError(error) ? showSaveError(error) : rejectFile('unreadable'),
  };
  const openTask = useTask(
    (file: PickedFile, reportProgress) => openFile({ database, fileSystem }, file, reportProgress),
    readCallbacks,
  );
  const previewTask = useTask(
    (source: ImportSource, reportProgress) => previewSource(database, source, reportProgress),
    readCallbacks,
  );
  const writeTask = useTask(
    async ({ rows, unplacedNameCount }: ImportPlan, reportProgress): Promise<ImportStep> => {
      await writeImportRows(database, rows, reportProgress);
      return { name: 'result', sightingCount: rows.sightings.length, unplacedNameCount };
    },
    {
      onSuccess: (step) => {
        haptics.playSuccess();
        setSteps([step]);
      },
      onError: showSaveError,
    },
  );
  const picker = useMutation({
    mutationFn: () => documentPicker.pickFile(),
    onMutate: () => setErrorCode(null),
    onSuccess: (file) => {
      if (file) openTask.startTask(file);
    },
    onError: readCallbacks.onError,
  });

  return {
    step: steps.at(-1),
    errorCode,
    isPickingFile: picker.isPending,
    pickFile: () => picker.mutate(),
    replaceStep: (step) => setSteps([...steps.slice(0, -1), step]),
    popStep: () => setSteps(steps.slice(0, -1)),
    openTask,
    previewTask,
    writeTask,
  };
}
