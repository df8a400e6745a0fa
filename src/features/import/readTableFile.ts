import type { ReportProgress } from '@/core/progress';
import type { PickedFile } from '@/services/documentPicker';
import type { FileSystem } from '@/services/fileSystem';

import { MAX_FILE_BYTES } from './limits';
import { detectTable, type Table } from './table/detectTable';

/** Expo's TextDecoder is JavaScript, and blocks rendering for the duration of a call. */
const CHUNK_BYTES = 256 * 1024;

export type ReadErrorCode = 'tooLarge' | 'notUtf8' | 'noHeader';

type ReadResult = { ok: true; table: Table } | { ok: false; errorCode: ReadErrorCode };

/**
 * Reads a temporary copy, because only the app's own files can be read by range. On Android,
 * `readBytes` holds a file twice in the Java heap, which `MAX_FILE_BYTES` would exhaust.
 */
export async function readTableFile(
  fileSystem: FileSystem,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<ReadResult> {
  if (file.byteCount > MAX_FILE_BYTES) return { ok: false, errorCode: 'tooLarge' };

  const copyUri = `${fileSystem.cacheDirectory}import.csv`;
  // The copy remains when the process is killed during a read.
  await fileSystem.deleteFile(copyUri);
  try {
    await fileSystem.copyFile(file.uri, copyUri);
    return await readTable(fileSystem, copyUri, reportProgress);
  } finally {
    await fileSystem.deleteFile(copyUri);
  }
}

async function readTable(
  fileSystem: FileSystem,
  uri: string,
  reportProgress: ReportProgress,
): Promise<ReadResult> {
  // An Android document provider need not report the size of the picked file.
  const byteCount = (await fileSystem.getFileInfo(uri))?.byteCount ?? 0;
  if (byteCount > MAX_FILE_BYTES) return { ok: false, errorCode: 'tooLarge' };

  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    await reportProgress(offset / byteCount);
    const bytes = await fileSystem.readRange(uri, offset, CHUNK_BYTES);
    try {
      text += decoder.decode(bytes, { stream: offset + CHUNK_BYTES < byteCount });
    } catch {
      return { ok: false, errorCode: 'notUtf8' };
    }
  }

  const table = detectTable(text);
  return table ? { ok: true, table } : { ok: false, errorCode: 'noHeader' };
}
