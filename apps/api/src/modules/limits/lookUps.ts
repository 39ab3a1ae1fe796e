import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import { limitGuesses } from './limits.service';

/** For every route that takes a share ID or a routine code. They share one allowance. */
export function limitLookUps<Result>(
  context: Context,
  { user, ip }: Pick<FastifyRequest, 'user' | 'ip'>,
  lookUp: () => Promise<Result>,
): Promise<Result> {
  return limitGuesses(context, { kind: 'lookUp', account: user.id, ip }, lookUp);
}
