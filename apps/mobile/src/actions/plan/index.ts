export { addLimit } from './addLimit';
export { moveWorkout } from './moveWorkout';
export { pauseTraining, resumeTraining } from './pauseTraining';
export { changeTrainingSettings, regenerate } from './rebuildPlan';
export { rescheduleWorkout } from './rescheduleWorkout';
export { swapPlanExercise } from './swapPlanExercise';
