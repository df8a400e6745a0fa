import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TaskProgress } from '@/components/task/TaskProgress';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { ValidatedSelection } from '@/features/observation/media/validateSelection';

import { countItems } from './batch';
import { BatchExitGuard } from './BatchExitGuard';
import { useBatchSelection } from './BatchSelectionProvider';
import { EmptyBatch } from './EmptyBatch';
import { BatchReview } from './review/BatchReview';
import { useBatchImport } from './useBatchImport';

export function BatchImportScreen(): ReactNode {
  const { selection: providedSelection, setSelection } = useBatchSelection();
  const [selection] = useState(providedSelection);
  // A selection can be imported only once, because the import moves its files.
  useEffect(() => setSelection(null), [setSelection]);

  return <Screen>{selection ? <BatchImportFlow selection={selection} /> : <EmptyBatch />}</Screen>;
}

function BatchImportFlow({ selection }: { selection: ValidatedSelection }): ReactNode {
  const { t } = useTranslation();
  const batchImport = useBatchImport(selection);
  const { batch, phase, prepareTask, saveTask } = batchImport;
  const itemCount = useStore(batch.store, countItems);

  return (
    <>
      <ScreenHeader
        title={itemCount > 0 ? t('batchImport.title', { count: itemCount }) : undefined}
        onClose={router.back}
      />
      {phase === 'preparing' && (
        <TaskProgress
          task={prepareTask}
          title={t('batchImport.preparing')}
          message={t('batchImport.libraryUnchanged')}
        />
      )}
      {phase === 'reviewing' && <BatchReview batchImport={batchImport} />}
      {phase === 'saving' && <TaskProgress task={saveTask} title={t('batchImport.saving')} />}
      <BatchExitGuard batchImport={batchImport} />
    </>
  );
}
