export * from './exercise.validation';
export * from './images';
export * from './steps';
