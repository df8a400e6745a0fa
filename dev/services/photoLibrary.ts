import type { PhotoLibrary } from '@/services/photoLibrary';

import type { PreviewOptions } from '../previewOptions';
import { createPreviewPermission } from './permission';
import { createPreviewSharing } from './sharing';

/** The browser's download directory stands in for the library. */
export function createPreviewPhotoLibrary(options: PreviewOptions): PhotoLibrary {
  return {
    permission: createPreviewPermission(options, 'library'),
    saveFile: (uri) => createPreviewSharing().shareFile(uri, 'application/octet-stream'),
  };
}
