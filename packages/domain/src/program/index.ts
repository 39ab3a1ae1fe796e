export * from './program.validation';
export * from './programDates';
