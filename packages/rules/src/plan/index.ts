export * from './model';
export * from './plannedWork';
