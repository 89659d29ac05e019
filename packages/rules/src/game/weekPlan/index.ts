export * from './finisher';
export * from './finisherOffer';
export * from './finishingChance';
export * from './model';
export * from './planWeek';
export { getDailySessionLimit } from './slots';
