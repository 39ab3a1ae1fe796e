export * from './edits';
export * from './liveSnapshot';
export * from './openingLift';
export * from './plan';
export * from './rest';
export * from './sessionTime';
export * from './steps';
