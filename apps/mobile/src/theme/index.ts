export * from './colors';
export * from './heat';
export * from './layout';
export * from './palette';
export * from './typography';
