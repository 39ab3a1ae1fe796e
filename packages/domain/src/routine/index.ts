export * from './copyRoutine';
export * from './routine.validation';
export * from './routineSets';
