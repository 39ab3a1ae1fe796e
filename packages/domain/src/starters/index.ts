export * from './catalog';
export * from './starter';
