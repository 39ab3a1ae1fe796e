import type { Role } from '@rackside/domain/account';

/** The user behind a request's token. */
export type Caller = {
  id: string;
  role: Role;
  tokenHash: string;
  expiresAt: string;
  /** The user's sync counter, read with the token so that an empty pull needs no second query. */
  seq: number;
};
