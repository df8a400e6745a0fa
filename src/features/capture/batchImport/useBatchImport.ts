import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { type Task, useTask } from '@/components/task/useTask';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabase } from '@/db/hooks/useDatabase';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { useImportFeedback } from '@/features/observation/media/useImportFeedback';
import type { ValidatedSelection } from '@/features/observation/media/validateSelection';
import { useServices } from '@/services/useServices';

import {
  type Batch,
  countPendingItems,
  createBatch,
  discardBatch,
  dropPendingItems,
  editGroups,
  type GroupEdit,
} from './batch';
import { prepareBatch } from './prepareBatch';
import { saveBatch, type SaveCounts } from './saveBatch';

export interface BatchImport {
  batch: Batch;
  phase: 'preparing' | 'reviewing' | 'saving' | 'closed';
  prepareTask: Task<Batch>;
  saveTask: Task<Batch>;
  applyEdit: (edit: GroupEdit) => void;
  keepDrafts: () => void;
  discardDrafts: () => void;
}

/** Starts to store `selection` when it mounts. */
export function useBatchImport(selection: ValidatedSelection): BatchImport {
  const { t } = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const { showSaved, showSaveError } = useSaveFeedback();
  const { showProblems } = useImportFeedback();
  const [batch] = useState(() => createBatch({ ...services, database }, selection));
  const hasStarted = useStore(batch.store, (state) => state.hasStarted);
  const [isClosed, setIsClosed] = useState(false);

  function handleSaved({ observationCount, draftCount }: SaveCounts): void {
    const parts = [
      observationCount > 0 && t('batchImport.saved', { count: observationCount }),
      draftCount > 0 && t('batchImport.keptDrafts', { count: draftCount }),
    ];
    showSaved(parts.filter(Boolean).join(', '));
    // Closing would drop the items of an interrupted import without asking.
    setIsClosed(countPendingItems(batch.store.getState()) === 0);
  }

  const prepareTask = useTask(prepareBatch, {
    // The review names the unreadable files in a banner.
    onSuccess: () => showProblems({ ...selection.problems, unreadableFileNames: [] }),
    onError: showSaveError,
  });
  const saveTask = useTask(saveBatch, { onSuccess: handleSaved, onError: showSaveError });
  const editMutation = useDatabaseMutation(
    (_database, edit: GroupEdit) => editGroups(batch, edit),
    {
      onError: showSaveError,
    },
  );
  const closeOptions = { onSuccess: () => setIsClosed(true), onError: showSaveError };
  const keepMutation = useDatabaseMutation(() => dropPendingItems(batch), closeOptions);
  const discardMutation = useDatabaseMutation(() => discardBatch(batch), closeOptions);

  const handleMount = useEffectEvent(() => prepareTask.startTask(batch));
  useEffect(() => handleMount(), []);

  function getPhase(): BatchImport['phase'] {
    if (isClosed) return 'closed';
    if (!hasStarted || prepareTask.isRunning) return 'preparing';
    return saveTask.isRunning ? 'saving' : 'reviewing';
  }

  return {
    batch,
    phase: getPhase(),
    prepareTask,
    saveTask,
    applyEdit: editMutation.mutate,
    keepDrafts: () => keepMutation.mutate(),
    discardDrafts: () => discardMutation.mutate(),
  };
}
