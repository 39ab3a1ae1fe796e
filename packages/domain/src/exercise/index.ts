export * from './exercise.validation';
