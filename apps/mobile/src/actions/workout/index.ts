export { adjustRemainingSets, stepSetValue } from './adjustments';
export { pauseCountdown, resumeCountdown } from './countdownPause';
export { deleteSession, editSession, type SessionEdit } from './editSession';
export { joinSuperset, leaveSuperset, noteExercise, setExerciseRest } from './exerciseEdits';
export { addExercises, moveExercise, swapSessionExercise } from './exerciseList';
export { finishIdleSession, finishSession } from './finishSession';
export { deleteFinishedSessions, insertFinishedSessions, type FinishedSession } from './history';
export { logPastWorkout, preparePastWorkout } from './pastWorkout';
export {
  abandonSession,
  adjustRest,
  noteSession,
  renameSession,
  resumeSession,
  skipRest,
} from './sessionEdits';
export {
  findDurationError,
  findTimingError,
  type EditedExercise,
  type SessionTiming,
} from './sessionInput';
export type { SessionResult } from './sessionResult';
export {
  markSet,
  startCountdown,
  tickSet,
  typeSetValue,
  untickSet,
  type SetMarks,
  type TypedValue,
} from './setEdits';
export { addSet, addWarmUps, removeFromSession, restoreToSession } from './setList';
export { skipExercise, skipSets, undoSkip } from './skips';
export { startSession, type SessionSource, type StartedSession } from './startSession';
