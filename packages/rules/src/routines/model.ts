import type { PlanItem } from '../plan/model';

export const ROUTINE_LIMITS = { routines: 50, items: 40, sets: 20 } as const;

/** A routine as the user sees it, at this week's volume. */
export interface RoutineDraft {
  /** Null until it is first saved. */
  id: string | null;
  name: string;
  items: PlanItem[];
}

/** What each set of an item asks for: reps, a time or a distance. */
export type ItemGoal = Pick<PlanItem, 'targetReps' | 'maxReps' | 'targetSeconds' | 'targetMeters'>;

export const EMPTY_GOAL: ItemGoal = {
  targetReps: null,
  maxReps: null,
  targetSeconds: null,
  targetMeters: null,
};
