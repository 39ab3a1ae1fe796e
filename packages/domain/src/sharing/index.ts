export * from './sharing.contract';
