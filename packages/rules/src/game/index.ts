export * from './balance';
export * from './work';
