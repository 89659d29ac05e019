export { deleteSession, editSession, type EditedExercise, type SessionEdit } from './editSession';
export { joinSuperset, leaveSuperset, noteExercise, setExerciseRest } from './exerciseEdits';
export { addExercises, moveExercise, removeExercise, swapSessionExercise } from './exerciseList';
export { finishSession, type SessionResult } from './finishSession';
export { deleteFinishedSessions, insertFinishedSessions, type FinishedSession } from './history';
export {
  abandonSession,
  adjustRest,
  noteSession,
  renameSession,
  resumeSession,
  skipRest,
} from './sessionEdits';
export {
  markSet,
  startCountdown,
  tickSet,
  typeSetValue,
  untickSet,
  type SetMarks,
  type TypedValue,
} from './setEdits';
export { addSet, addWarmUps, removeSet, restoreSet, type RemovedSet } from './setList';
export { startSession, type SessionSource, type StartedSession } from './startSession';
