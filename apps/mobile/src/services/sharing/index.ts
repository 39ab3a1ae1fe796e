export * from './sharing.types';
