import type { Claim } from '../../actions/game/claims';
import type { SessionResult } from '../../actions/workout';
import type { WeekOpening } from '../../queries/game/readWeekOpening';

export type GameParams = {
  Results: { result: SessionResult };
  Reward: { claim: Claim };
  Missions: undefined;
  NewWeek: WeekOpening;
  Bestiary: undefined;
  PastFights: undefined;
  Chapter: { number: number };
  Scene: { sceneId: string };
  Finale: undefined;
  Titles: undefined;
  Techniques: undefined;
  HeroEditor: { tab: 'Hair' | 'Gear' };
  ChangeWorld: undefined;
};
