export const MEDIA_KINDS = ['photo', 'video'] as const;

export type MediaKind = (typeof MEDIA_KINDS)[number];

/** `fileUri` and `thumbUri` are relative to the document directory, whose path can change. */
export interface MediaFiles {
  fileUri: string;
  thumbUri: string;
}

/** A stored photo or video, before it belongs to an observation. */
export interface MediaInput extends MediaFiles {
  id: string;
  kind: MediaKind;
  exifLat: number | null;
  exifLon: number | null;
  savedToLibrary: boolean;
}

export interface Media extends MediaInput {
  observationId: string;
  sortIndex: number;
  updatedAt: string;
}
