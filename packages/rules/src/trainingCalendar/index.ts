export * from './agenda';
export * from './clockChanges';
export * from './days';
export * from './fulfilment';
export * from './model';
export * from './moves';
export * from './weeks';
