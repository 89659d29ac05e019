export * from './dayMinutes';
export * from './generatePlan';
export * from './model';
export * from './plannedWork';
export * from './recovery';
export * from './volume';
