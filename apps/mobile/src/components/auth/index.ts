export * from './AuthPage';
export * from './CredentialFields';
export * from './NewPasswordFields';
