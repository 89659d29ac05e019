export * from './adoptImportedPlan';
export * from './saveRoutine';
export * from './schedule';
export * from './validation';
