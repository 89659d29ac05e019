import sortBy from 'lodash/sortBy';

/** The value that `fraction` of `values` lie below, without interpolation. 0 for no values. */
export function getQuantile(values: readonly number[], fraction: number): number {
  return sortBy(values)[Math.floor(values.length * fraction)] ?? 0;
}

export const getMedian = (values: readonly number[]): number => getQuantile(values, 0.5);
