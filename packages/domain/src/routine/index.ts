export * from './copyRoutine';
export * from './overload';
export * from './prescribe';
export * from './routine.validation';
export * from './routineSets';
export * from './supersets';
