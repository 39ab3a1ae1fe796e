import { create, isAxiosError, type AxiosResponse } from 'axios';

import type { ApiCall, ApiClient, Credentials } from './api.types';
import { refusal, unreachable } from './apiError';

const TIMEOUT_MS = 30_000;

/** Errors are JSON even where the call asked for text or bytes. */
function errorBodyOf({ data, headers }: AxiosResponse): unknown {
  if (!String(headers['content-type']).includes('json')) return null;
  const body = data instanceof ArrayBuffer ? new TextDecoder().decode(data) : data;
  return typeof body === 'string' ? JSON.parse(body) : body;
}

export function createApiClient(apiUrl: string, credentials?: Credentials): ApiClient {
  const http = create({
    baseURL: apiUrl,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });

  return {
    async request<Answer>(call: ApiCall) {
      try {
        const response = await http.request<Answer>({
          method: call.method,
          url: call.path,
          params: call.query,
          data: call.body,
          // `false` stops axios from calling an empty body a form.
          headers: {
            'Content-Type': call.body !== undefined && (call.contentType ?? 'application/json'),
          },
          responseType: call.responseType,
          timeout: call.timeoutMs ?? TIMEOUT_MS,
        });
        return response.data;
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        if (!error.response) throw unreachable();
        if (error.response.status === 401) credentials?.onUnauthorized();
        throw refusal(error.response.status, errorBodyOf(error.response));
      }
    },

    listen({ onEvent, onClose }) {
      const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/realtime`);
      socket.onopen = () => socket.send(JSON.stringify({ token: credentials?.token }));
      socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
      socket.onclose = onClose;
      return () => {
        socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },

    signedIn: (next) => createApiClient(apiUrl, next),
  };
}
