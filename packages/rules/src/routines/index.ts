export * from './changes';
export * from './detection/detectPlan';
export * from './fromWorkouts';
export * from './itemList';
export * from './items';
export * from './model';
export * from './planEdits';
export * from './scheduleEdits';
