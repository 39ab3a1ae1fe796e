export * from './countingSets';
export * from './outcomes';
export * from './session.validation';
export * from './sessionDetails';
export * from './snapshot.validation';
