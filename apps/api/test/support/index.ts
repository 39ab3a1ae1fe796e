export * from './coaching';
export * from './crowds';
export * from './payloads';
export * from './scratchDatabase';
export * from './servers';
export * from './sockets';
export * from './users';
