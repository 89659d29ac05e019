import { BestiaryScreen } from '../../screens/BestiaryScreen';
import { ChangeWorldScreen } from '../../screens/ChangeWorldScreen';
import { ChapterScreen } from '../../screens/ChapterScreen';
import { FinaleScreen } from '../../screens/FinaleScreen';
import { HeroEditorScreen } from '../../screens/HeroEditorScreen';
import { MissionsScreen } from '../../screens/MissionsScreen';
import { NewWeekScreen } from '../../screens/NewWeekScreen';
import { PastFightsScreen } from '../../screens/PastFightsScreen';
import { ResultsScreen } from '../../screens/ResultsScreen';
import { RewardScreen } from '../../screens/RewardScreen';
import { SceneScreen } from '../../screens/SceneScreen';
import { TechniquesScreen } from '../../screens/TechniquesScreen';
import { TitlesScreen } from '../../screens/TitlesScreen';
import type { GameParams } from '../params/game';
import type { ScreensOf } from '../types';

export const gameScreens: ScreensOf<GameParams> = {
  Results: ResultsScreen,
  Reward: RewardScreen,
  Missions: MissionsScreen,
  NewWeek: NewWeekScreen,
  Bestiary: BestiaryScreen,
  PastFights: PastFightsScreen,
  Chapter: ChapterScreen,
  Scene: SceneScreen,
  Finale: FinaleScreen,
  Titles: TitlesScreen,
  Techniques: TechniquesScreen,
  HeroEditor: HeroEditorScreen,
  ChangeWorld: ChangeWorldScreen,
};
