import { randomUUID } from 'node:crypto';

import { DEFAULT_REST_SEC, userSettingsSchema, type User } from '@rackside/domain/account';
import { signInSchema, signUpSchema, type AuthResponse } from '@rackside/domain/auth';
import { SHARE_ID_ALPHABET, SHARE_ID_LENGTH } from '@rackside/domain/coaching';
import { customAlphabet } from 'nanoid';

import { ApiError } from '@/services/api';

import type { Records } from './records';
import { parsed, type Routes } from './route';

const newShareId = customAlphabet(SHARE_ID_ALPHABET, SHARE_ID_LENGTH);

/** `tokens` holds the user id for each valid token. */
export function authRoutes(records: Records, tokens: Map<string, string>): Routes {
  const passwords = new Map<string, string>();

  function admit(user: User): AuthResponse {
    const token = randomUUID();
    tokens.set(token, user.id);
    return { token, user };
  }

  return {
    'POST /auth/signup'({ body }) {
      const { email, password, displayName, role } = parsed(signUpSchema, body);
      if (passwords.has(email))
        throw new ApiError(400, 'That e-mail address already has an account');
      passwords.set(email, password);
      const settings = userSettingsSchema.parse({
        id: randomUUID(),
        displayName,
        units: 'kg',
        defaultRestSec: DEFAULT_REST_SEC,
        updatedAt: records.now(),
      });
      const user = { ...settings, email, role, shareId: newShareId(), createdAt: records.now() };
      records.transact((ledger) => ledger.putAsServer(user.id, 'users', user));
      return admit(user);
    },

    'POST /auth/signin'({ body }) {
      const { email, password } = parsed(signInSchema, body);
      if (passwords.get(email) !== password) throw new ApiError(400, 'Wrong e-mail or password');
      return admit(records.all('users').find((user) => user.email === email)!);
    },

    'POST /auth/signout'({ caller, token }) {
      caller();
      tokens.delete(token);
    },
  };
}
