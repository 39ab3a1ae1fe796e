import type {
  AccountDeletionRequest,
  AuthResponse,
  CodeRequest,
  CodeVerifyRequest,
  PasswordChangeRequest,
  SignInRequest,
  SignUpRequest,
} from '@rackside/domain/auth';

import type { ApiClient } from './api.types';

export function signUp(api: ApiClient, body: SignUpRequest): Promise<AuthResponse> {
  return api.request({ method: 'POST', path: '/auth/signup', body });
}

export function signIn(api: ApiClient, body: SignInRequest): Promise<AuthResponse> {
  return api.request({ method: 'POST', path: '/auth/signin', body });
}

export function requestCode(api: ApiClient, body: CodeRequest): Promise<void> {
  return api.request({ method: 'POST', path: '/auth/code', body });
}

export function verifyCode(api: ApiClient, body: CodeVerifyRequest): Promise<AuthResponse> {
  return api.request({ method: 'POST', path: '/auth/code/verify', body });
}

export function changePassword(api: ApiClient, body: PasswordChangeRequest): Promise<void> {
  return api.request({ method: 'POST', path: '/account/password', body });
}

export function deleteAccount(api: ApiClient, body: AccountDeletionRequest): Promise<void> {
  return api.request({ method: 'DELETE', path: '/account', body });
}
