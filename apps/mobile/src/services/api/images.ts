import { fromByteArray, toByteArray } from 'base64-js';

import type { ApiCall, ApiClient } from './api.types';

const TIMEOUT_MS = 120_000;

async function requestImage(api: ApiClient, call: ApiCall): Promise<string> {
  const jpeg = await api.request<ArrayBuffer>({
    ...call,
    responseType: 'arraybuffer',
    timeoutMs: TIMEOUT_MS,
  });
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`;
}

/** Resolves with a data URI. */
export function getImage(api: ApiClient, path: string): Promise<string> {
  return requestImage(api, { method: 'GET', path });
}

/** Takes a data URI, and resolves with one of the image as the server stored it. */
export function putImage(api: ApiClient, path: string, dataUri: string): Promise<string> {
  const [contentType, base64 = ''] = dataUri.slice('data:'.length).split(';base64,');
  return requestImage(api, { method: 'PUT', path, contentType, body: toByteArray(base64).buffer });
}
