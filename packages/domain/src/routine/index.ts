export * from './routine.validation';
export * from './routineSets';
