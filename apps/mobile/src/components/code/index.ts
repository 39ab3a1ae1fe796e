export * from './CodeEntry';
export * from './QrCard';
