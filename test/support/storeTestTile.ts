import type { Database } from '@/db/database';
import { createTileStore } from '@/features/map/tiles/tileStore';
import type { FileSystem } from '@/services/fileSystem';

export async function storeTestTile(database: Database, fileSystem: FileSystem, byteCount: number) {
  const store = createTileStore(database, fileSystem);
  store.writeTile('osm-0-0-0', {
    bytes: new Uint8Array(byteCount),
    mimeType: 'image/png',
    etag: null,
    lastModified: null,
    expiresAt: 0,
  });
  await store.flushChanges();
}
