export const ZOOM_STEP = 0.15;
/** The rest of the range is digital magnification without any further detail. */
export const MAX_ZOOM = 0.75;

export function clampZoom(zoom: number): number {
  // Rounding lets repeated steps reach both limits exactly.
  return Math.min(MAX_ZOOM, Math.max(0, Math.round(zoom * 10_000) / 10_000));
}
