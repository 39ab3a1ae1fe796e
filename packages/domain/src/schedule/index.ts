export * from './schedule.validation';
