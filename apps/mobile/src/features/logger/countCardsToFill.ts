/** Lower bounds, in points. */
const CARD_HEIGHT = { withoutSets: 160, perSet: 56 };

/** The number of leading exercise cards that covers `height` points. At least 1. */
export function countCardsToFill(
  height: number,
  exercises: readonly { sets: readonly unknown[] }[],
): number {
  let filledHeight = 0;
  for (const [index, { sets }] of exercises.entries()) {
    filledHeight += CARD_HEIGHT.withoutSets + sets.length * CARD_HEIGHT.perSet;
    if (filledHeight >= height) return index + 1;
  }
  return Math.max(1, exercises.length);
}
