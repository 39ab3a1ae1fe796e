export * from './AuthPage';
export * from './CredentialFields';
