export * from './RecoveryField';
export * from './SorenessField';
