export * from './account.validation';
