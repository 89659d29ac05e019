export * from './customExercise';
export * from './customExerciseEdits';
