import type { Size } from '@/types/size';

/** An upright bitmap in native memory. The caller must release it. */
export interface DecodedImage extends Size {
  /** Writes a resized copy into the cache directory and returns its URI. */
  saveJpeg: (size: Size, quality: number) => Promise<string>;
  release: () => void;
}

export interface ImageProcessor {
  decodePhoto: (uri: string) => Promise<DecodedImage>;
  decodeFirstFrame: (videoUri: string) => Promise<DecodedImage>;
}
