export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** The whole file is refused. The message names the cause, and is written for the user. */
export class FileError extends Error {}

/** One row is skipped. The message is the reason that is listed beside its line. */
export class RowError extends Error {}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new FileError(`This file is over ${MAX_FILE_MEGABYTES} MB, the most that Tokkun reads.`);
  }
}

const MAX_WORKOUT_COUNT = 100_000;

export function checkWorkoutCount(count: number): void {
  if (count > MAX_WORKOUT_COUNT) {
    throw new FileError('This file has over 100,000 workouts, the most that Tokkun reads at once.');
  }
}

const LONGEST_QUOTE = 40;

export function quoted(text: string): string {
  return `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;
}
