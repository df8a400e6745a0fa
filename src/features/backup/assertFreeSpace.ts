import type { FileSystem } from '@/services/fileSystem';

import { InsufficientSpaceError } from './errors';

/** Left free, so that the database and the operating system can still write. */
const RESERVED_BYTES = 20_000_000;

export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const availableBytes = await fileSystem.getAvailableBytes();
  if (requiredBytes > availableBytes)
    throw new InsufficientSpaceError(requiredBytes, availableBytes);
}
