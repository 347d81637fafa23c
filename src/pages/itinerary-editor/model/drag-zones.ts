/** How far above the list a touch must be to count as over the remove target. */
const REMOVE_TARGET_MARGIN = 8;
/** The bottom zone is deeper because the home indicator covers part of it. */
const SCROLL_ZONE_DEPTHS = { top: 56, bottom: 96 };
const MAX_SCROLL_POINTS_PER_MS = 0.9;

/** `touchY` is measured from the top of the list. */
export function isOverRemoveTarget(touchY: number): boolean {
  return touchY < -REMOVE_TARGET_MARGIN;
}

/**
 * Returns the auto-scroll velocity in points per millisecond, negative for upward. A drag that
 * starts in a scroll zone scrolls only once its `translation` is towards that edge.
 */
export function computeScrollVelocity(
  touchY: number,
  translation: number,
  listHeight: number,
): number {
  if (isOverRemoveTarget(touchY)) return 0;
  const { top, bottom } = SCROLL_ZONE_DEPTHS;
  const depthFraction = translation < 0 ? 1 - touchY / top : 1 - (listHeight - touchY) / bottom;
  if (depthFraction <= 0) return 0;
  return Math.sign(translation) * Math.min(1, depthFraction) * MAX_SCROLL_POINTS_PER_MS;
}
