import { router, useLocalSearchParams } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LoadingState } from '@/components/LoadingState';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { EditorForm } from './EditorForm';
import { useEditorSession } from './useEditorSession';
import { UnreadableDraftError } from '../draft/draftStorage';

export function EditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { draftId, observationId } = useLocalSearchParams<{
    draftId?: string;
    observationId?: string;
  }>();
  const { result, retryLoad } = useEditorSession(draftId ?? observationId ?? '');

  if (result && 'session' in result && result.session)
    return <EditorForm session={result.session} />;

  return (
    <Screen>
      <ScreenHeader onClose={router.back} />
      {!result && <LoadingState />}
      {result && 'error' in result && (
        <ErrorState
          message={
            result.error instanceof UnreadableDraftError ? t('editor.unreadableDraft') : undefined
          }
          onRetry={retryLoad}
        />
      )}
      {result && 'session' in result && (
        <EmptyState
          icon={FileQuestionMark}
          title={t('editor.missing.title')}
          message={t('editor.missing.message')}
          action={{ label: t('common.back'), onPress: router.back }}
        />
      )}
    </Screen>
  );
}
