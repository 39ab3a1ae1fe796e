export * from './connectivity.types';
export * from './netInfoConnectivity';
