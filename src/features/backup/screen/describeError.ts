import type { Translate } from '@/core/i18n/createTranslator';
import { formatByteCount } from '@/core/i18n/formatByteCount';
import type { MessageKey } from '@/core/i18n/messages';
import { isStorageFullError } from '@/core/isStorageFullError';

import { ArchiveError, InsufficientSpaceError } from '../errors';
import { LIMITS } from '../format/limits';

export function describeError(error: Error, fallbackKey: MessageKey, t: Translate): string {
  if (error instanceof InsufficientSpaceError) {
    return t('backup.errors.noSpace', { size: formatByteCount(error.missingBytes, t) });
  }
  if (error instanceof ArchiveError) {
    return t(`backup.errors.${error.code}`, {
      fileCount: LIMITS.entryCount,
      recordSize: formatByteCount(LIMITS.totalRecordBytes, t),
      entrySize: formatByteCount(LIMITS.jsonEntryBytes, t),
    });
  }
  return t(isStorageFullError(error) ? 'backup.errors.storageFull' : fallbackKey);
}
