export * from './payloads';
export * from './scratchDatabase';
export * from './servers';
export * from './users';
