import type { Size } from '@/types/size';

import { THUMBNAIL_LONG_EDGE_PX } from './limits';

/** Keeps the aspect ratio, and never enlarges a smaller image. */
export function getThumbnailSize({ width, height }: Size): Size {
  const scale = Math.min(1, THUMBNAIL_LONG_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
