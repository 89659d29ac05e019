import { z } from 'zod';

/** One line: "file: field: what is wrong". */
export type Fault = string;

/** Names the file and the field that a path inside an entry leads to. */
export type Locate = (...path: PropertyKey[]) => string;

/** An exercise, mission or theme that knows where it was read from. */
export interface Entry<T> {
  value: T;
  at: Locate;
}

export function placeOf(file: string, path: PropertyKey[]): string {
  return path.length > 0 ? `${file}: ${z.core.toDotPath(path)}` : file;
}

export function faultIf(isBroken: boolean, place: string, message: string): Fault[] {
  return isBroken ? [`${place}: ${message}`] : [];
}

export function valuesById<T extends { id: string }>(entries: Entry<T>[]): Map<string, T> {
  return new Map(entries.map(({ value }) => [value.id, value]));
}
