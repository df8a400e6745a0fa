import type { FileSystem } from '@/services/fileSystem';

export async function readText(fileSystem: FileSystem, uri: string) {
  return Buffer.from(await fileSystem.readBytes(uri)).toString();
}
