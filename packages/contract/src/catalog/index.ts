export * from './cast';
export * from './chapterText';
export * from './exercise';
export * from './mission';
export * from './script';
export * from './theme';
export * from './vocabulary';
export * from './world';
