import type { User } from '@rackside/domain/account';
import type { z } from 'zod';

import { ApiError } from '@/services/api';

type Request = {
  body: unknown;
  query: unknown;
  /** The path's `:id`. */
  id: string;
  token: string;
  /** The signed-in user. Answers 401 if there is none. */
  caller(): User;
};

/** Handlers by method and path, as in `DELETE /links/:id`. */
export type Routes = Record<string, (request: Request) => unknown>;

export function parsed<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(400, result.error.issues[0]!.message);
  return result.data;
}
