import { MAX_MEDIA_COUNT } from '@/core/media/limits';

export class MediaLimitError extends RangeError {
  readonly mediaCount: number;

  constructor(mediaCount: number) {
    super(`mediaCount is ${mediaCount}; the maximum is ${MAX_MEDIA_COUNT}.`);
    this.mediaCount = mediaCount;
  }
}

export function assertMediaLimit(mediaCount: number): void {
  if (mediaCount > MAX_MEDIA_COUNT) throw new MediaLimitError(mediaCount);
}
