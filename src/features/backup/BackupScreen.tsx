import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TaskProgress } from '@/components/task/TaskProgress';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { BackupScope } from './create/estimateBackupSize';
import { BackupResultStep } from './screen/BackupResultStep';
import type { Failure } from './screen/FailureBanner';
import { OverviewStep } from './screen/OverviewStep';
import { RestorePreviewStep } from './screen/RestorePreviewStep';
import { RestoreResultStep } from './screen/RestoreResultStep';
import { useBackupFlow } from './screen/useBackupFlow';
import { useRestoreFlow } from './screen/useRestoreFlow';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<BackupScope | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const backupFlow = useBackupFlow((error) => setFailure(error && { operation: 'backup', error }));
  const restoreFlow = useRestoreFlow((error) =>
    setFailure(error && { operation: 'restore', error }),
  );

  const runningStep = [
    { task: backupFlow.task, title: t('backup.progress.backup') },
    { task: restoreFlow.previewTask, title: t('backup.progress.preview') },
    { task: restoreFlow.applyTask, title: t('backup.progress.restore') },
  ].find(({ task }) => task.isRunning);

  // The back button, the iOS back gesture and Android's back action all go back by one step.
  usePreventRemove(runningStep !== undefined || restoreFlow.preview !== null, () =>
    runningStep ? runningStep.task.cancelTask() : restoreFlow.closePreview(),
  );

  function renderStep(): ReactNode {
    if (runningStep)
      return <TaskProgress {...runningStep} message={t('backup.progress.message')} />;

    if (restoreFlow.result) return <RestoreResultStep result={restoreFlow.result} />;
    if (restoreFlow.preview) {
      return (
        <RestorePreviewStep
          preview={restoreFlow.preview}
          error={restoreFlow.applyError}
          onRestore={restoreFlow.applyTask.startTask}
          onClose={restoreFlow.closePreview}
        />
      );
    }
    if (backupFlow.backup) {
      return (
        <BackupResultStep
          backup={backupFlow.backup}
          onConfirm={backupFlow.confirmSharedBackup}
          onClose={backupFlow.closeResult}
        />
      );
    }
    return (
      <OverviewStep
        failure={failure}
        scope={scope}
        onScopeChange={setScope}
        onBackUp={backupFlow.task.startTask}
        onChooseFile={() => restoreFlow.previewTask.startTask()}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} onBack={router.back} />
      {renderStep()}
    </Screen>
  );
}
