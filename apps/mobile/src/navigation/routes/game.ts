import type { Claim } from '../../actions/game/claims';
import type { SessionResult } from '../../actions/workout';
import { ChangeWorldScreen } from '../../screens/ChangeWorldScreen';
import { ChapterScreen } from '../../screens/ChapterScreen';
import { MissionPlayerScreen } from '../../screens/MissionPlayerScreen';
import { MissionsScreen } from '../../screens/MissionsScreen';
import { PastFightsScreen } from '../../screens/PastFightsScreen';
import { ResultsScreen } from '../../screens/ResultsScreen';
import { RewardScreen } from '../../screens/RewardScreen';
import { TitlesScreen } from '../../screens/TitlesScreen';
import type { ScreensOf } from '../types';

export type GameParams = {
  Results: { result: SessionResult };
  Reward: { claim: Claim };
  Missions: undefined;
  MissionPlayer: undefined;
  PastFights: undefined;
  Chapter: { number: number };
  Titles: undefined;
  ChangeWorld: undefined;
};

export const gameScreens: ScreensOf<GameParams> = {
  Results: ResultsScreen,
  Reward: RewardScreen,
  Missions: MissionsScreen,
  MissionPlayer: MissionPlayerScreen,
  PastFights: PastFightsScreen,
  Chapter: ChapterScreen,
  Titles: TitlesScreen,
  ChangeWorld: ChangeWorldScreen,
};
