export * from './coaching.contract';
export * from './coaching.types';
export * from './feedback.validation';
export * from './shareId';
