export type LibraryParams = {
  Library: undefined;
  ExerciseDetail: { exerciseId: string; section?: 'guide' | 'history' };
};
