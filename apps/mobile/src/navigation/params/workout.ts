export type WorkoutParams = { Logger: undefined };
