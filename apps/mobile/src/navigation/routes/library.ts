import { ExerciseDetailScreen } from '../../screens/ExerciseDetailScreen';
import { LibraryScreen } from '../../screens/LibraryScreen';
import type { LibraryParams } from '../params/library';
import type { ScreensOf } from '../types';

export const libraryScreens: ScreensOf<LibraryParams> = {
  Library: LibraryScreen,
  ExerciseDetail: ExerciseDetailScreen,
};
