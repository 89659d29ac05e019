import type { DraftSource } from '../../queries/routines/readRoutineEditor';

export type PlanParams = {
  EditRoutine: DraftSource;
  Pause: undefined;
  Routines: undefined;
  Schedule: undefined;
  TrainingSettings: undefined;
};
