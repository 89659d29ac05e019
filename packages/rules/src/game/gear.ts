/** The counts of completed plan weeks and claimed victories that each earn a piece of gear. */
export const GEAR_MILESTONES = {
  weeks: [1, 2, 4, 8, 12, 16, 20, 24, 28, 32, 36, 40, 44, 48, 52],
  victories: [1, 2, 3, 5, 7, 10, 13, 17, 21, 26, 32, 38, 45, 52],
} as const;
export type GearCounter = keyof typeof GEAR_MILESTONES;

/** Counting can stop here, one past the last milestone. */
export const GEAR_COUNT_LIMIT = Math.max(...Object.values(GEAR_MILESTONES).flat()) + 1;

export type GearRequirement =
  { source: GearCounter; count: number } | { source: 'story'; worldId: string };

export interface GearProgress extends Record<GearCounter, number> {
  /** The worlds whose story has been finished. */
  finishedWorldIds: string[];
}

export function isGearEarned(requirement: GearRequirement, progress: GearProgress): boolean {
  return requirement.source === 'story'
    ? progress.finishedWorldIds.includes(requirement.worldId)
    : progress[requirement.source] >= requirement.count;
}
