export * from './body.validation';
