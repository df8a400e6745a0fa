import type { Permission } from '@/services/permission';

import type { PreviewOptions } from '../previewOptions';

export function createPreviewPermission(
  options: PreviewOptions,
  name: 'location' | 'camera' | 'microphone' | 'library',
): Permission {
  const status = options.deny.split(',').includes(name) ? 'denied' : 'granted';
  return { getStatus: async () => status, requestAccess: async () => status };
}
