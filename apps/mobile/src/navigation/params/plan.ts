export type PlanParams = { TrainingSettings: undefined };
