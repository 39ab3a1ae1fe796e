import {
  createApiClient,
  hasStatus,
  type ApiCall,
  type ApiClient,
  type Credentials,
  type SocketHandlers,
} from '@/services/api';

/** A way to a server, as seen from one device. */
export type Transport = {
  send(call: ApiCall, token?: string): Promise<unknown>;
  listen(handlers: SocketHandlers, token?: string): () => void;
};

export function clientOver(transport: Transport, credentials?: Credentials): ApiClient {
  return {
    async request<Answer>(call: ApiCall) {
      try {
        return (await transport.send(call, credentials?.token)) as Answer;
      } catch (error) {
        if (hasStatus(error, 401)) credentials?.onUnauthorized();
        throw error;
      }
    },
    listen: (handlers) => transport.listen(handlers, credentials?.token),
    signedIn: (next) => clientOver(transport, next),
  };
}

/** The app's own HTTP and websocket client, to a real server. */
export function overHttp(url: string): Transport {
  const clientFor = (token?: string): ApiClient =>
    createApiClient(url, token ? { token, onUnauthorized: () => {} } : undefined);
  return {
    send: (call, token) => clientFor(token).request(call),
    listen: (handlers, token) => clientFor(token).listen(handlers),
  };
}
