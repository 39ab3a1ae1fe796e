export * from './merge';
export * from './sync.contract';
export * from './tables';
