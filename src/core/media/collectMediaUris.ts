import type { MediaFiles } from '@/types/media';

export function collectMediaUris(items: readonly MediaFiles[]): Set<string> {
  return new Set(items.flatMap((item) => [item.fileUri, item.thumbUri]));
}
