export * from './calendar';
export * from './catalog';
export * from './game';
export * from './hero';
export * from './history';
export * from './plan';
export * from './sessions';
export * from './streak';
