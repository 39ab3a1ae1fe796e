export * from './trainingMax.validation';
