import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileInput from 'lucide-react-native/icons/file-input';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useBackupReminder } from '@/features/backup/useBackupReminder';

import { ResetTreeRow } from './ResetTreeRow';

export function NotebookSection(): ReactNode {
  const { t } = useTranslation();
  const backupReminder = useBackupReminder();

  return (
    <>
      <SectionLabel title={t('settings.sections.notebook')} />
      <ListGroup>
        <ListRow
          icon={Archive}
          title={t('backup.title')}
          subtitle={backupReminder}
          showChevron
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          icon={Share}
          title={t('exportRecords.title')}
          showChevron
          onPress={() => router.navigate('/export')}
        />
        <ListRow
          icon={FileInput}
          title={t('importRecords.title')}
          showChevron
          onPress={() => router.navigate('/import')}
        />
        <ResetTreeRow />
      </ListGroup>
    </>
  );
}
