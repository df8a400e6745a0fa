import exifr from 'exifr';

import type { PickerExif } from '@/core/media/parseExif';
import type { MediaPicker, PickedMedia } from '@/services/mediaPicker';

import type { PreviewOptions } from '../previewOptions';
import { chooseFiles } from './chooseFiles';
import { loadVideo } from './loadVideo';
import { createPreviewPermission } from './permission';

/** Reads real files from disk. */
export function createPreviewMediaPicker(options: PreviewOptions): MediaPicker {
  return {
    permission: createPreviewPermission(options, 'library'),
    pickMedia: async () => {
      const files = await chooseFiles({ accept: 'image/*,video/*', multiple: true });
      if (files.length === 0) return null;
      const items = await Promise.all(files.map(readFile));
      return { items, unsupportedFileNames: [], isPositionRedacted: false };
    },
    getPendingSelection: async () => null,
  };
}

async function readFile(file: File): Promise<PickedMedia> {
  const uri = URL.createObjectURL(file);
  const isVideo = file.type.startsWith('video/');
  const video = isVideo ? await loadVideo(uri).catch(() => null) : null;
  return {
    uri,
    kind: isVideo ? 'video' : 'photo',
    mimeType: file.type,
    fileName: file.name,
    durationMs: video && video.duration * 1000,
    exif: isVideo ? null : await readExif(file).catch(() => null),
  };
}

/** Returns the tags in Android's shape, with signed decimal coordinates. */
async function readExif(file: File): Promise<PickerExif> {
  const tags: PickerExif | undefined = await exifr.parse(await file.arrayBuffer(), {
    reviveValues: false,
  });
  return { ...tags, GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude };
}
