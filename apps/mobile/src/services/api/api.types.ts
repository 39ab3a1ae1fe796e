import type { RealtimeEvent } from '@rackside/domain/sync';

export type ApiCall = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  /** Sent as JSON, unless `contentType` says otherwise. */
  body?: unknown;
  contentType?: string;
  responseType?: 'json' | 'text' | 'arraybuffer';
  timeoutMs?: number;
};

export type SocketHandlers = { onEvent(event: RealtimeEvent): void; onClose(): void };

export type Credentials = { token: string; onUnauthorized(): void };

export type ApiClient = {
  /** Resolves with the answer's body, or rejects with an `ApiError`. */
  request<Answer = void>(call: ApiCall): Promise<Answer>;
  /** Opens the websocket. The returned function closes it without calling `onClose`. */
  listen(handlers: SocketHandlers): () => void;
  /** A client that speaks for one sign-in, so one user's work never leaves under another's token. */
  signedIn(credentials: Credentials): ApiClient;
};
