export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

export type SessionKind = 'planned' | 'free' | 'mission' | 'imported';

export interface SetValues {
  reps: number | null;
  /** Unrounded. Null means no load. */
  weightKg: number | null;
  seconds: number | null;
  distanceMeters: number | null;
}

export interface LoggedSet extends SetValues {
  done: boolean;
  warmUp: boolean;
  /** Rate of perceived exertion, out of 10. */
  effort: number | null;
}
