export * from './givenRoutines';
export * from './muscleSets';
export * from './outline';
export * from './program.validation';
export * from './programDates';
