export * from './restAlerts.types';
export * from './watchRest';
