export * from './auth.validation';
