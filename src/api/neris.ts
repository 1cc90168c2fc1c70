import type { DateRange } from '@/lib/dates';

import type { ApiClient } from './client';
import { FILE_RESPONSE } from './media';
import type { SaveNerisSettingsRequest } from './schema';

export function fetchNerisCatalog(client: ApiClient) {
  return client.request('get', '/neris/catalog', {});
}

export function saveNerisSettings(client: ApiClient, body: SaveNerisSettingsRequest) {
  return client.request('put', '/neris/settings', { body });
}

export function deleteNerisSettings(client: ApiClient) {
  return client.request('delete', '/neris/settings', {});
}

export function fetchNerisExportPreview(client: ApiClient, query: DateRange) {
  return client.request('get', '/neris/export-preview', { query });
}

export function fetchNerisArchive(client: ApiClient, query: DateRange) {
  return client.request('get', '/neris/export', { query }, FILE_RESPONSE) as Promise<ArrayBuffer>;
}

export async function fetchNerisReportFile(client: ApiClient, id: string) {
  const parts = { path: { id } };
  const content: unknown = await client.request('get', '/reports/{id}/neris', parts, FILE_RESPONSE);
  return content as ArrayBuffer;
}
