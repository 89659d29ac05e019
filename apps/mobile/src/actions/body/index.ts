export * from './exportMeasurements';
export * from './measurements';
