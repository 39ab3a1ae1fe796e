export * from './plates';
export * from './rounding';
export * from './trainingMax.validation';
export * from './trainingMaxSuggestion';
