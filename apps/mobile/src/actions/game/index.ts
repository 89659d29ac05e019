export type { FinishedChapter } from './advanceStory';
export { beginGame, changeTheme } from './chooseWorld';
export { claimBoss, claimQuest, type Claim } from './claims';
export { creditSession, type GameOutcome } from './creditSession';
export { equipTitle } from './equipTitle';
export type { Growth, RankUp } from './growth';
export { reviseSession } from './reviseSession';
export { rollPeriods } from './rollPeriods';
export { rejudgeStreak } from './trainedDays';
