export * from './tokenStore.types';
