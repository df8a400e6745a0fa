import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { isStorageFullError } from '@/core/isStorageFullError';

import type { DraftSession } from '../draft/draftSession';

export function AutosaveBanner({ session }: { session: DraftSession }): ReactNode {
  const { t } = useTranslation();
  const error = useStore(session.store, (state) => state.autosaveError);
  if (error === null) return null;

  return (
    <Banner
      tone="error"
      title={t('editor.autosave.title')}
      message={t(
        isStorageFullError(error) ? 'editor.autosave.storageFull' : 'editor.autosave.failed',
      )}
      actions={[{ label: t('common.retry'), onPress: () => void session.flushDraft() }]}
    />
  );
}
