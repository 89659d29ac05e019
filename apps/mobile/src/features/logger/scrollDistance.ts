/** Room around a row for its error line. */
const CLEARANCE = 32;
/** From the top of a card to its first row. */
const HEADING_HEIGHT = 110;

export interface Span {
  top: number;
  bottom: number;
}

/** Positive to scroll down. Scrolling up also shows the card's heading, if `row` stays in view. */
export function getScrollDistance(row: Span, firstRow: Span, visible: Span): number {
  const toRowBottom = row.bottom + CLEARANCE - visible.bottom;
  if (toRowBottom > 0) return toRowBottom;
  if (row.top >= visible.top) return 0;
  return Math.max(toRowBottom, firstRow.top - HEADING_HEIGHT - visible.top);
}
