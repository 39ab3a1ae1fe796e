export * from './countingSets';
export * from './session.validation';
export * from './snapshot.validation';
