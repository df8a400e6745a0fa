import type { MessageKey } from './messages';
import { isStorageFullError } from '../isStorageFullError';

export function getErrorMessageKey(error: unknown, fallbackKey: MessageKey): MessageKey {
  return isStorageFullError(error) ? 'common.storageFull' : fallbackKey;
}
