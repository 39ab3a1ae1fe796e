import { randomUUID } from 'node:crypto';

import type { Role, User } from '@rackside/domain/account';
import type {
  Changes,
  PullQuery,
  PullResponse,
  PushItem,
  PushResponse,
  PushResult,
  TableName,
} from '@rackside/domain/sync';

export type Answer<Body> = { status: number; body: Body };
export type Send = <Body = any>(
  method: string,
  path: string,
  body?: unknown,
) => Promise<Answer<Body>>;

export type TestUser = {
  id: string;
  email: string;
  password: string;
  token: string;
  user: User;
  /** Sends JSON, or a `Blob` as it is. Gives the status and body, whatever they are. */
  send: Send;
  /** Gives the body, and throws unless the request succeeded. */
  call: <Body = any>(method: string, path: string, body?: unknown) => Promise<Body>;
  push: (...items: unknown[]) => Promise<PushResult[]>;
  /** Pushes any number of items, and throws unless each one is applied. */
  save: (items: readonly PushItem[]) => Promise<void>;
  /** Follows every page, and gives the last version of each row. */
  pull: (query?: PullQuery) => Promise<Required<Changes> & { cursor: string }>;
};

type Account = { email: string; password: string; displayName: string; role: Role };

const BATCH_SIZE = 500;

export function senderFor(serverUrl: string, token?: string): Send {
  return async (method, path, body) => {
    const isFile = body instanceof Blob;
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isFile && { 'content-type': 'application/json' }),
      },
      body: isFile ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : text };
  };
}

function callerFor(send: Send): TestUser['call'] {
  return async (method, path, body) => {
    const answer = await send(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path} gave ${answer.status}: ${answer.body.message}`);
  };
}

/** The same account, talking to the server at this address. */
export function connectAs(
  serverUrl: string,
  { token, user, password }: Pick<TestUser, 'token' | 'user' | 'password'>,
): TestUser {
  const send = senderFor(serverUrl, token);
  const call = callerFor(send);

  const push: TestUser['push'] = async (...items) =>
    (await call<PushResponse>('POST', '/sync', { items })).results;

  const save: TestUser['save'] = async (items) => {
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
      const results = await push(...items.slice(start, start + BATCH_SIZE));
      const refused = results.find(({ status }) => status !== 'applied');
      if (refused) throw new Error(`An item was not applied: ${JSON.stringify(refused)}`);
    }
  };

  const pull: TestUser['pull'] = async ({ since = '', athleteId } = {}) => {
    const query = new URLSearchParams({ since, ...(athleteId && { athleteId }) });
    const { changes, cursor, hasMore } = await call<PullResponse>('GET', `/sync?${query}`);
    const later = hasMore ? await pull({ since: cursor, athleteId }) : undefined;
    const tables = Object.entries(changes).map(([table, rows]) => {
      const versions = [...rows, ...(later?.[table as TableName] ?? [])];
      return [table, [...new Map(versions.map((row) => [row.id, row])).values()]];
    });
    return { ...Object.fromEntries(tables), cursor: later?.cursor ?? cursor };
  };

  return { id: user.id, email: user.email!, password, token, user, send, call, push, save, pull };
}

export async function signUp(serverUrl: string, account: Partial<Account> = {}): Promise<TestUser> {
  const request: Account = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
    displayName: account.role === 'coach' ? 'Casey Coach' : 'Alex Athlete',
    role: 'athlete',
    ...account,
  };
  const session = await callerFor(senderFor(serverUrl))('POST', '/auth/signup', request);
  return connectAs(serverUrl, { ...session, password: request.password });
}

/** Links an athlete to a coach, and gives the link's id. */
export async function link(athlete: TestUser, coach: TestUser): Promise<string> {
  return (await athlete.call('POST', '/links', { shareId: coach.user.shareId })).link.id;
}
