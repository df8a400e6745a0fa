import type { FileSystem } from './fileSystem';
import type { Services } from './services';

export type OutputDestination = 'directory' | 'shareSheet';
export type OutputServices = Pick<Services, 'documentPicker' | 'fileSystem' | 'sharing'>;
export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

interface OutputFileOptions {
  destination: OutputDestination;
  /** On iOS, a picked directory rejects the name of an existing file. */
  fileName: string;
  mimeType: string;
}

export interface OutputFile extends OutputFileOptions {
  byteCount: number;
}

/**
 * Streams `writeContent` into a directory that the user picks, or into a temporary file for the
 * share sheet. When `writeContent` rejects, the partial file is deleted. Returns null when the user
 * dismisses the directory picker.
 */
export async function writeOutputFile(
  services: OutputServices,
  options: OutputFileOptions,
  writeContent: (appendBytes: AppendBytes) => Promise<void>,
): Promise<OutputFile | null> {
  const { fileSystem, sharing } = services;
  const uri = await createEmptyFile(services, options);
  if (uri === null) return null;

  let byteCount = 0;
  try {
    await writeContent(async (bytes) => {
      await fileSystem.appendBytes(uri, bytes);
      byteCount += bytes.length;
    });
    await assertFileSize(fileSystem, uri, byteCount);
    if (options.destination === 'shareSheet') await sharing.shareFile(uri, options.mimeType);
  } catch (error) {
    // A failed deletion must not hide the original error.
    await fileSystem.deleteFile(uri).catch(() => undefined);
    throw error;
  }
  return { ...options, byteCount };
}

async function createEmptyFile(
  { documentPicker, fileSystem }: OutputServices,
  { destination, fileName, mimeType }: OutputFileOptions,
): Promise<string | null> {
  if (destination === 'directory') {
    const directory = await documentPicker.pickDirectory();
    return directory && directory.createFile(fileName, mimeType);
  }

  // The receiving app can still be reading after the share sheet has closed, so a shared file is
  // kept until the next one replaces it.
  const directoryUri = `${fileSystem.cacheDirectory}output/`;
  await fileSystem.deleteDirectory(directoryUri);
  await fileSystem.createDirectory(directoryUri);
  await fileSystem.writeBytes(directoryUri + fileName, new Uint8Array());
  return directoryUri + fileName;
}

/** An Android document provider can drop appended bytes without reporting an error. */
async function assertFileSize(
  fileSystem: FileSystem,
  uri: string,
  expectedByteCount: number,
): Promise<void> {
  const byteCount = (await fileSystem.getFileInfo(uri))?.byteCount ?? 0;
  if (byteCount !== expectedByteCount) {
    throw new Error(`${uri} has ${byteCount} bytes, expected ${expectedByteCount}.`);
  }
}
