/** A swipe counts as ending where its release velocity would carry it in this time. */
const PROJECTION_SECONDS = 0.3;
const PAGE_TURN_FRACTION = 0.35;

export function projectTranslation(translation: number, velocity: number): number {
  'worklet';
  return translation + velocity * PROJECTION_SECONDS;
}

/** `swipeFraction` is the horizontal translation divided by the page width. */
export function getPageAfterSwipe(index: number, pageCount: number, swipeFraction: number): number {
  'worklet';
  if (swipeFraction < -PAGE_TURN_FRACTION) return Math.min(index + 1, pageCount - 1);
  if (swipeFraction > PAGE_TURN_FRACTION) return Math.max(index - 1, 0);
  return index;
}
