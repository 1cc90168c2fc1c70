import type { DateRange } from '@/lib/dates';

import type { ApiClient } from './client';
import type { DownloadOverrides } from './exports';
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

export function downloadNerisArchive(
  client: ApiClient,
  query: DateRange,
  overrides: DownloadOverrides,
) {
  return client.request('get', '/neris/export', { query }, overrides);
}

export function downloadNerisReport(client: ApiClient, id: string, overrides: DownloadOverrides) {
  return client.request('get', '/reports/{id}/neris', { path: { id } }, overrides);
}
