export * from './customExercise';
export * from './customExerciseEdits';
export * from './mergeExercise';
