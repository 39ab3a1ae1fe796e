import type {
  ExportFormat,
  ImportQuery,
  ImportReport,
  PastImport,
} from '@rackside/domain/transfer';

import type { ApiClient } from './api.types';

const timeoutMs = 10 * 60_000;

export function postImport(
  api: ApiClient,
  csv: Blob | string,
  { matches, ...query }: ImportQuery,
): Promise<ImportReport> {
  const pairs = Object.entries(matches).map((pair) => pair.join(':'));
  return api.request({
    method: 'POST',
    path: '/imports',
    query: { ...query, matches: pairs.join() },
    body: csv,
    contentType: 'text/csv',
    timeoutMs,
  });
}

export function getImports(api: ApiClient): Promise<{ imports: PastImport[] }> {
  return api.request({ method: 'GET', path: '/imports' });
}

export function deleteImport(api: ApiClient, id: string): Promise<void> {
  return api.request({ method: 'DELETE', path: `/imports/${id}`, timeoutMs });
}

export function getExport(api: ApiClient, format: ExportFormat): Promise<ArrayBuffer> {
  return api.request({
    method: 'GET',
    path: '/export',
    query: { format },
    responseType: 'arraybuffer',
    timeoutMs,
  });
}

export function mailExport(api: ApiClient, format: ExportFormat): Promise<void> {
  return api.request({ method: 'POST', path: '/export/email', body: { format }, timeoutMs });
}
