import { ExerciseDetailScreen } from '../../screens/ExerciseDetailScreen';
import { LibraryScreen } from '../../screens/LibraryScreen';
import type { ScreensOf } from '../types';

export type LibraryParams = {
  Library: undefined;
  ExerciseDetail: { exerciseId: string; section?: 'guide' | 'history' };
};

export const libraryScreens: ScreensOf<LibraryParams> = {
  Library: LibraryScreen,
  ExerciseDetail: ExerciseDetailScreen,
};
