import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TaskProgress } from '@/components/task/TaskProgress';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { AmbiguityStep } from './AmbiguityStep';
import { ChooseFileStep } from './ChooseFileStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { type ImportFlow, useImportFlow } from './useImportFlow';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const runningTask = [flow.openTask, flow.previewTask, flow.writeTask].find(
    (task) => task.isRunning,
  );

  // The back button, the iOS back gesture and Android's back action all go back by one step.
  usePreventRemove(flow.step !== undefined && flow.step.name !== 'result', () =>
    runningTask ? runningTask.cancelTask() : flow.popStep(),
  );

  return (
    <Screen>
      <ScreenHeader title={t('importRecords.title')} onBack={router.back} />
      {runningTask ? (
        <TaskProgress
          task={runningTask}
          title={t(flow.writeTask.isRunning ? 'importRecords.importing' : 'importRecords.reading')}
          message={t('importRecords.cancelHint')}
        />
      ) : (
        <CurrentStep flow={flow} />
      )}
    </Screen>
  );
}

function CurrentStep({ flow }: { flow: ImportFlow }): ReactNode {
  const { step } = flow;
  if (!step) {
    return (
      <ChooseFileStep
        errorCode={flow.errorCode}
        isPickingFile={flow.isPickingFile}
        onPickFile={flow.pickFile}
      />
    );
  }

  switch (step.name) {
    case 'mapping':
      return (
        <MappingStep
          samples={step.samples}
          mapping={step.source.mapping}
          onChange={(mapping) => flow.replaceStep({ ...step, source: { ...step.source, mapping } })}
          onContinue={() => flow.previewTask.startTask(step.source)}
        />
      );
    case 'ambiguity': {
      const { source, ambiguity } = step;
      return (
        <AmbiguityStep
          ambiguity={ambiguity}
          onAnswer={(notation) =>
            flow.previewTask.startTask({ ...source, mapping: { ...source.mapping, ...notation } })
          }
        />
      );
    }
    case 'preview':
      return (
        <PreviewStep
          source={step.source}
          preview={step.preview}
          onImport={() => flow.writeTask.startTask(step.preview.plan)}
          onBack={flow.popStep}
        />
      );
    case 'result':
      return (
        <ResultStep
          sightingCount={step.sightingCount}
          unplacedNameCount={step.unplacedNameCount}
          onImportAnother={flow.popStep}
        />
      );
  }
}
