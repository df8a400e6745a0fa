import { useOpenSettingsAction } from '@/components/useOpenSettingsAction';
import { getErrorMessageKey } from '@/core/i18n/getErrorMessageKey';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_VIDEO_SECONDS } from '@/core/media/limits';
import { useToast } from '@/stores/toastStore';

import type { ImportProblems } from './validateSelection';

const MAX_LISTED_NAME_COUNT = 3;

interface ImportFeedback {
  /** Shows nothing when `problems` is empty. */
  showProblems: (problems: ImportProblems) => void;
  showPickerError: (error: unknown) => void;
}

export function useImportFeedback(): ImportFeedback {
  const { t } = useTranslation();
  const openSettingsAction = useOpenSettingsAction();
  const { showToast } = useToast();

  function showProblems(problems: ImportProblems): void {
    const tooLong = createNameParams(problems.tooLongFileNames);
    const unreadable = createNameParams(problems.unreadableFileNames);
    const sentences = [
      problems.isStorageFull && t('common.storageFull'),
      tooLong.count > 0 && t('editor.import.tooLong', { ...tooLong, seconds: MAX_VIDEO_SECONDS }),
      unreadable.count > 0 && t('editor.import.unreadable', unreadable),
      problems.exceededLimit !== null &&
        t('editor.import.limitExceeded', { max: problems.exceededLimit }),
      problems.isPositionRedacted && t('editor.import.positionRedacted'),
    ].filter(Boolean);
    if (sentences.length === 0) return;
    showToast({
      message: sentences.join(' '),
      tone: 'error',
      ...(problems.isPositionRedacted && {
        action: openSettingsAction,
      }),
    });
  }

  function showPickerError(error: unknown): void {
    const message = t(getErrorMessageKey(error, 'editor.import.failed'));
    showToast({ message, tone: 'error' });
  }

  return { showProblems, showPickerError };
}

function createNameParams(fileNames: readonly string[]): { count: number; names: string } {
  const listedNames = fileNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const omittedCount = fileNames.length - MAX_LISTED_NAME_COUNT;
  return {
    count: fileNames.length,
    names: omittedCount > 0 ? `${listedNames} (+${omittedCount})` : listedNames,
  };
}
