import { randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  type AuthResponse,
  type CodeVerifyRequest,
} from '@rackside/domain/auth';
import type { FastifyBaseLogger } from 'fastify';

import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { minutesAfter } from '../../time';
import type { Mail } from '../mail/mail.types';
import { findLogin } from './auth.repository';
import { issueToken } from './auth.service';
import { deleteCode, saveCode, spendGuess } from './codes.repository';

const GUESSES_PER_CODE = 5;
const PASSWORD_RESET_MINUTES = 15;

function mailWith(code: string, to: string): Mail {
  return {
    to,
    subject: `${code} is your Rackside sign-in code`,
    text: [
      `Your Rackside sign-in code is ${code}.`,
      `It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
      'If you did not ask for it, ignore this message and share it with no one.',
    ].join('\n\n'),
  };
}

export async function sendCode(
  context: Context,
  email: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const { database, mailer, passwords, clock } = context;
  if (!mailer)
    throw new HttpError(400, 'E-mail is not set up on this server, so it cannot send a code');

  const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () => randomInt(10)).join('');
  const hasAccount = await saveCode(database, {
    email,
    hash: await passwords.hash(code),
    guesses: GUESSES_PER_CODE,
    expiresAt: minutesAfter(clock(), SIGN_IN_CODE_MINUTES),
  });
  if (!hasAccount) return;

  // Not awaited: the time it takes, or its failure, would tell that the account exists.
  mailer.send(mailWith(code, email)).catch(({ message }: Error) => {
    log.error(`A sign-in code was not sent: ${message.replaceAll(code, '…')}`);
  });
}

export async function signInByCode(
  context: Context,
  { email, code }: CodeVerifyRequest,
): Promise<AuthResponse> {
  const { database, passwords, clock } = context;
  const isRight = await passwords.verify(code, await spendGuess(database, email, clock()));
  const login = isRight && (await findLogin(database, email));
  if (!login || !(await deleteCode(database, login.userId))) {
    throw new HttpError(400, 'That code is wrong or has expired');
  }
  return issueToken(context, login, minutesAfter(clock(), PASSWORD_RESET_MINUTES));
}
