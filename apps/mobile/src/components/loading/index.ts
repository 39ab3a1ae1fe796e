export * from './PlateGuide';
export * from './TrainingMaxForm';
export * from './TrainingMaxSheet';
