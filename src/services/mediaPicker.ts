import type { PickerExif } from '@/core/media/parseExif';
import type { SourceFile } from '@/core/media/sourceFile';

import type { Permission } from './permission';

export interface PickedMedia extends SourceFile {
  fileName: string;
  /** Null for a photo. */
  durationMs: number | null;
  exif: PickerExif | null;
}

export interface MediaSelection {
  items: PickedMedia[];
  /** Selected files that are neither a photo nor a video. */
  unsupportedFileNames: string[];
  /** True when the system removed the photos' positions for lack of a permission. */
  isPositionRedacted: boolean;
}

export interface MediaPicker {
  /** The system picker needs no prompt, so access is denied only through the system settings. */
  permission: Pick<Permission, 'getStatus'>;
  /** Returns null when cancelled, and more than `maxCount` items when the user selected more. */
  pickMedia: (maxCount: number) => Promise<MediaSelection | null>;
  /** Returns, once, a selection that was made while Android had destroyed the app's activity. */
  getPendingSelection: () => Promise<MediaSelection | null>;
}
