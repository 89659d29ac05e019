export type PlanParams = { Pause: undefined; TrainingSettings: undefined };
