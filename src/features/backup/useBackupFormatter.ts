import { convertToLocalTime } from '@/core/datetime/timestamp';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { formatByteCount } from '@/core/i18n/formatByteCount';
import { useTranslation } from '@/core/i18n/I18nProvider';

import type { Manifest } from './format/manifest';

interface BackupFormatter {
  formatLastBackup: (timestamp: string) => string;
  formatTimestamp: (timestamp: string) => string;
  formatContent: (manifest: Manifest, byteCount: number) => string;
}

export function useBackupFormatter(): BackupFormatter {
  const { t } = useTranslation();
  const { formatDayInline, formatDateTime } = useDateFormatter();

  return {
    formatLastBackup: (timestamp) =>
      t('backup.status.last', { day: formatDayInline(convertToLocalTime(timestamp)) }),
    formatTimestamp: (timestamp) => formatDateTime(convertToLocalTime(timestamp)),
    formatContent: ({ includesMedia }, byteCount) => {
      const scopeKey = includesMedia ? 'backup.withMedia' : 'backup.scopes.recordsOnly.title';
      return `${t(scopeKey)} · ${formatByteCount(byteCount, t)}`;
    },
  };
}
