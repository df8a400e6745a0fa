import type { Size } from '@/types/size';

interface Point {
  x: number;
  y: number;
}

/** Scales about the viewport's centre, then translates by `x` and `y` dp. */
export type ZoomTransform = Record<'scale' | 'x' | 'y', number>;

export interface ZoomLayout {
  viewport: Size;
  /** The displayed size of the image at scale 1. */
  content: Size;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;
/** At most 64 MB. Android crashes when it draws a bitmap of more than 100 MB (26 megapixels). */
const MAX_BITMAP_EDGE_PX = 4096;

/** The largest size with the aspect ratio of `image` that fits into `viewport`. */
export function getFittedSize(image: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** The factor by which a view of `content` must grow to reach `MAX_BITMAP_EDGE_PX`; at least 1. */
export function getOversamplingFactor(content: Size, pixelRatio: number): number {
  return Math.max(1, MAX_BITMAP_EDGE_PX / (Math.max(content.width, content.height) * pixelRatio));
}

// A worklet is not hoisted, so each one is declared before the worklets that call it.

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const limit = (contentLength - viewportLength) / 2;
  return limit > 0 ? Math.min(Math.max(offset, -limit), limit) : 0;
}

/** Translates by `delta`, but no further than the image's edges. */
export function panTransform(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  { viewport, content }: ZoomLayout,
): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x + delta.x, content.width * scale, viewport.width),
    y: clampOffset(y + delta.y, content.height * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`. `focalPoint`, in viewport coordinates, does not move. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (layout.viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (layout.viewport.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return panTransform({ ...transform, scale }, delta, layout);
}
