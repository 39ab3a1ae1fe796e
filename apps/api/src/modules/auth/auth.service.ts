import { randomBytes, randomUUID } from 'node:crypto';

import { DEFAULT_GEAR, DEFAULT_REST_SEC, type User } from '@rackside/domain/account';
import type { AuthResponse, SignInRequest, SignUpRequest } from '@rackside/domain/auth';
import { DAY_MS } from '@rackside/domain/calendar';

import type { Context } from '../../context';
import { isRefusal } from '../../db/database';
import { HttpError } from '../../errors';
import { hashOf } from '../../hash';
import { newShareId } from '../../ids';
import { findRow } from '../sync/rows.repository';
import * as repository from './auth.repository';
import type { Caller } from './auth.types';

const TOKEN_LIFE_MS = 90 * DAY_MS;
const TOKEN_BYTES = 32;

const expiryFrom = (now: Date): string => new Date(now.getTime() + TOKEN_LIFE_MS).toISOString();

const wrongLogin = (): HttpError => new HttpError(400, 'The e-mail address or password is wrong');
export const signedOut = (): HttpError => new HttpError(401, 'Sign in to continue');

export async function issueToken(
  { database, clock }: Context,
  login: repository.Login,
  mayResetPasswordUntil: Date | null = null,
): Promise<AuthResponse> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const stored = {
    tokenHash: hashOf(token),
    expiresAt: expiryFrom(clock()),
    mayResetPasswordUntil,
  };
  const isIssued = await repository.insertToken(database, login, stored, clock());
  const user = isIssued && (await findRow(database, 'users', login.userId));
  if (!user) throw wrongLogin();
  return { token, user };
}

export async function signUp(context: Context, request: SignUpRequest): Promise<AuthResponse> {
  const passwordHash = await context.passwords.hash(request.password);
  const now = context.clock().toISOString();
  const user: User = {
    id: randomUUID(),
    email: request.email,
    role: request.role,
    shareId: newShareId(),
    displayName: request.displayName,
    units: 'kg',
    defaultRestSec: DEFAULT_REST_SEC,
    notifications: true,
    gear: DEFAULT_GEAR,
    welcomeProgramId: null,
    createdAt: now,
    updatedAt: now,
  };
  try {
    await context.database.transaction((tx) => repository.insertUser(tx, user, passwordHash));
  } catch (error) {
    const taken = isRefusal(error) && error.constraint;
    if (taken === 'users_share_id_key') return signUp(context, request);
    if (taken !== 'users_email_key') throw error;
    throw new HttpError(400, 'An account with this e-mail address already exists');
  }
  return issueToken(context, { userId: user.id, passwordHash });
}

export async function signIn(context: Context, request: SignInRequest): Promise<AuthResponse> {
  const login = await repository.findLogin(context.database, request.email);
  const isRight = await context.passwords.verify(request.password, login?.passwordHash);
  if (!login || !isRight) throw wrongLogin();
  return issueToken(context, login);
}

export function signOut({ database }: Context, caller: Caller): Promise<void> {
  return repository.deleteToken(database, caller.tokenHash);
}

/** The user behind a token. Using a token extends its life, at most once a day. */
export async function identify(context: Context, token: string | undefined): Promise<Caller> {
  const caller = token && (await repository.findCaller(context.database, hashOf(token)));
  const now = context.clock();
  const lifeLeft = caller ? Date.parse(caller.expiresAt) - now.getTime() : 0;
  if (!caller || lifeLeft <= 0) throw signedOut();
  if (lifeLeft > TOKEN_LIFE_MS - DAY_MS) return caller;

  const extended = { ...caller, expiresAt: expiryFrom(now) };
  await repository.extendToken(context.database, extended);
  return extended;
}
