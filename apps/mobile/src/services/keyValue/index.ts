export * from './browserKeyValue';
export * from './keyValue.types';
export * from './phoneKeyValue';
