export * from './adjustment';
export * from './playOrder';
export * from './step';
export * from './stepValue';
