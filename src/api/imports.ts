import { MINUTE_MS } from '@/lib/instants';

import type { ApiClient } from './client';
import type { DownloadOverrides } from './exports';
import type { Page, PageRequest } from './pagination';
import type { Import, ImportEntityType, ImportSettingsRequest } from './schema';
import { buildFormData, buildUploadOverrides } from './transfers';

/** A file of 250 MiB takes this long at about 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 35 * MINUTE_MS;

/** A preview reads every row of the file. */
const PREVIEW_TIMEOUT_MS = 5 * MINUTE_MS;

export function fetchImports(client: ApiClient, query: PageRequest): Promise<Page<Import>> {
  return client.request('get', '/imports', { query });
}

export function fetchImport(client: ApiClient, id: string) {
  return client.request('get', '/imports/{id}', { path: { id } });
}

export function uploadSpreadsheet(
  client: ApiClient,
  { entityType, file }: { entityType: ImportEntityType; file: Blob },
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (fraction: number) => void } = {},
) {
  const body = buildFormData({ entityType, file });
  const overrides = { ...buildUploadOverrides(onProgress), signal, timeout: UPLOAD_TIMEOUT_MS };
  return client.request('post', '/imports', { body }, overrides);
}

export function previewImport(client: ApiClient, id: string, body: ImportSettingsRequest) {
  const parts = { path: { id }, body };
  return client.request('post', '/imports/{id}/preview', parts, { timeout: PREVIEW_TIMEOUT_MS });
}

/** Starts the import with the settings of its latest preview. */
export function commitImport(client: ApiClient, id: string) {
  return client.request('post', '/imports/{id}/commit', { path: { id }, body: {} });
}

export function undoImport(client: ApiClient, id: string) {
  return client.request('post', '/imports/{id}/undo', { path: { id } });
}

export function inviteImportedMembers(client: ApiClient, id: string) {
  return client.request('post', '/imports/{id}/invites', { path: { id } }, { timeout: MINUTE_MS });
}

export function downloadRejectedRows(client: ApiClient, id: string, overrides: DownloadOverrides) {
  return client.request('get', '/imports/{id}/rejected-rows', { path: { id } }, overrides);
}
