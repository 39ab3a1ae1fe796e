export * from './attention';
export * from './review.contract';
