export * from './body.validation';
export * from './bodyWeightOn';
