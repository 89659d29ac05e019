export * from './model';
export * from './selectComparisons';
