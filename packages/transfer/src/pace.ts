import chunk from 'lodash/chunk';

/** Long work awaits this between its steps, with the share that is done, so a screen can draw. */
export type Pace = (fraction: number) => Promise<void>;

export const unpaced: Pace = async () => {};

/** For a step that fills the stretch of the whole between `from` and `to`. */
export function partOf(pace: Pace, from: number, to: number): Pace {
  return (fraction) => pace(from + (to - from) * fraction);
}

export async function inBatches<Item>(
  items: readonly Item[],
  size: number,
  pace: Pace,
  work: (batch: Item[]) => unknown,
): Promise<void> {
  const batches = chunk(items, size);
  for (const [index, batch] of batches.entries()) {
    await work(batch);
    await pace((index + 1) / batches.length);
  }
}
