import type { MediaKind } from '@/types/media';

/** A temporary file from the camera or the picker. The app owns it and may move it. */
export interface SourceFile {
  uri: string;
  kind: MediaKind;
  mimeType: string | null;
}

const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'image/avif': 'avif',
  'image/gif': 'gif',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/tiff': 'tiff',
  'image/webp': 'webp',
  'image/x-adobe-dng': 'dng',
  'video/3gpp': '3gp',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
};

const DEFAULT_EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', video: 'mp4' };

/** Prefers `mimeType`, because Android's picker names its copy of a HEIC file `.jpeg`. */
export function getFileExtension({ uri, kind, mimeType }: SourceFile): string {
  const uriExtension = /\.([a-z\d]{2,5})$/i.exec(uri)?.[1]?.toLowerCase();
  return EXTENSIONS_BY_MIME_TYPE[mimeType ?? ''] ?? uriExtension ?? DEFAULT_EXTENSIONS[kind];
}
