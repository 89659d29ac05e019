/** The XP total at which each of the first levels starts. Any session is worth more than 50. */
const EARLY_LEVEL_XP = [0, 50, 150, 300, 500, 750];
const LAST_EARLY_XP = Math.max(...EARLY_LEVEL_XP);
/** Six sessions of any length are worth more, so a three-day plan gains a level within two weeks. */
const XP_PER_LATER_LEVEL = 300;

export interface LevelProgress {
  level: number;
  xpToGo: number;
  /** The progress towards the next level, from 0 to 1. */
  fraction: number;
}

export function getLevel(xpTotal: number): number {
  const laterLevelCount = Math.floor((xpTotal - LAST_EARLY_XP) / XP_PER_LATER_LEVEL);
  return EARLY_LEVEL_XP.filter((xp) => xp <= xpTotal).length + Math.max(0, laterLevelCount);
}

function getLevelStartXp(level: number): number {
  const laterLevelCount = level - EARLY_LEVEL_XP.length;
  return EARLY_LEVEL_XP[level - 1] ?? LAST_EARLY_XP + laterLevelCount * XP_PER_LATER_LEVEL;
}

export function getLevelProgress(xpTotal: number): LevelProgress {
  const level = getLevel(xpTotal);
  const startXp = getLevelStartXp(level);
  const endXp = getLevelStartXp(level + 1);
  return { level, xpToGo: endXp - xpTotal, fraction: (xpTotal - startXp) / (endXp - startXp) };
}
