import { useTranslation } from '@/core/i18n/I18nProvider';
import { getBackupStatus } from '@/db/backup/backupStatus';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';

import { useBackupFormatter } from './useBackupFormatter';

/** One line on how current the last backup is. Undefined while loading and for a new notebook. */
export function useBackupReminder(): string | undefined {
  const { t } = useTranslation();
  const { formatLastBackup } = useBackupFormatter();
  const { data: status } = useDatabaseQuery(['backupStatus'], getBackupStatus);
  if (!status) return undefined;

  const { lastBackupAt, newerSightingCount: count } = status;
  if (lastBackupAt === null) return count > 0 ? t('backup.status.never') : undefined;
  return count > 0 ? t('backup.status.newerSightings', { count }) : formatLastBackup(lastBackupAt);
}
