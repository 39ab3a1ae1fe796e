export * from './CorrectSetSheet';
export * from './describePlannedSet';
export * from './LiftFields';
export * from './SetSheet';
export * from './useLiftForm';
