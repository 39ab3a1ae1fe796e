export * from './attempts';
export * from './progress';
