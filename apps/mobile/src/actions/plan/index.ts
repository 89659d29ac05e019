export { moveWorkout } from './moveWorkout';
export { changeTrainingSettings, regenerate } from './rebuildPlan';
export { swapPlanExercise } from './swapPlanExercise';
