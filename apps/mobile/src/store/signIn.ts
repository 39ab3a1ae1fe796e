import type { Href } from 'expo-router';
import { create } from 'zustand';

type SignInState = {
  /** Where signing in leads. */
  destination: Href;
  /** Follows the user from one way of signing in to another. */
  email: string;
};

export const useSignInState = create<SignInState>(() => ({ destination: '/', email: '' }));

export function resetSignInState(): void {
  useSignInState.setState(useSignInState.getInitialState());
}
