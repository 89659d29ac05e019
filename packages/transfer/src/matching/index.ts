export type { LibraryExercise } from './catalogIndex';
export * from './inferTraits';
export * from './matchExercises';
export * from './matchFileExercises';
export * from './suggestExercises';
export * from './usage';
