import type { Sharing } from '@/services/sharing';

import { readBlob } from './fileSystem';

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

/** Downloads what the phone would pass to its share sheet. */
export function createPreviewSharing(): Sharing {
  return {
    shareFile: async (uri) =>
      downloadBlob(await readBlob(uri), uri.slice(uri.lastIndexOf('/') + 1)),
    shareText: async (text) => downloadBlob(new Blob([text]), 'shared.txt'),
  };
}
