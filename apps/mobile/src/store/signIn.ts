import type { Href } from 'expo-router';
import { create } from 'zustand';

type SignInState = {
  /** Where signing in leads. */
  destination: Href;
  /** Follows the user from one way of signing in to another. */
  email: string;
  /** True from a sign-in by code until the offer of a new password is answered. */
  usedCode: boolean;
};

const FRESH = { destination: '/', email: '' } as const;

export const useSignInState = create<SignInState>(() => ({ ...FRESH, usedCode: false }));

export function finishSignIn(): void {
  useSignInState.setState(FRESH);
}
