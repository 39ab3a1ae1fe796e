export * from './api.types';
export * from './apiError';
export * from './httpClient';
