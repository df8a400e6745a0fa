import type { PickedFile } from '@/services/documentPicker';
import type { FileSystem } from '@/services/fileSystem';

import { MAX_FILE_BYTES } from './limits';
import { detectTable, type Table } from './table/detectTable';

export type ReadErrorCode = 'tooLarge' | 'notUtf8' | 'noHeader';

type ReadResult = { ok: true; table: Table } | { ok: false; errorCode: ReadErrorCode };

export async function readTableFile(fileSystem: FileSystem, file: PickedFile): Promise<ReadResult> {
  if (file.byteCount > MAX_FILE_BYTES) return { ok: false, errorCode: 'tooLarge' };
  const bytes = await fileSystem.readBytes(file.uri);
  // An Android document provider need not report a size.
  if (bytes.length > MAX_FILE_BYTES) return { ok: false, errorCode: 'tooLarge' };

  const text = decodeUtf8(bytes);
  if (text === null) return { ok: false, errorCode: 'notUtf8' };
  const table = detectTable(text);
  return table ? { ok: true, table } : { ok: false, errorCode: 'noHeader' };
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
