export * from './access';
export * from './calendar';
export * from './game';
export * from './plan';
export * from './routines';
export * from './trainingCalendar';
export * from './workout';
export * from './exerciseWords';
