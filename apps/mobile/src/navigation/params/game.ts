import type { Claim } from '../../actions/game/claims';
import type { SessionResult } from '../../actions/workout';

export type GameParams = {
  Results: { result: SessionResult };
  Reward: { claim: Claim };
  Missions: undefined;
  MissionPlayer: undefined;
  PastFights: undefined;
  Chapter: { number: number };
  Scene: { sceneId: string };
  Finale: undefined;
  Titles: undefined;
  Techniques: undefined;
  HeroEditor: { tab: 'Hair' | 'Gear' };
  ChangeWorld: undefined;
};
