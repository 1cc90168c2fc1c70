import type { ApiClient } from './client';
import type { PageRequest } from './pagination';
import type { CreateMaintenanceEntryRequest, UpdateMaintenanceEntryRequest } from './schema';

export function fetchMaintenanceLog(client: ApiClient, id: string, query: PageRequest = {}) {
  return client.request('get', '/apparatus/{id}/maintenance', { path: { id }, query });
}

export function createMaintenanceEntry(
  client: ApiClient,
  id: string,
  body: CreateMaintenanceEntryRequest,
) {
  return client.request('post', '/apparatus/{id}/maintenance', { path: { id }, body });
}

export function updateMaintenanceEntry(
  client: ApiClient,
  id: string,
  entryId: string,
  body: UpdateMaintenanceEntryRequest,
) {
  const path = { id, entryId };
  return client.request('patch', '/apparatus/{id}/maintenance/{entryId}', { path, body });
}

export function deleteMaintenanceEntry(client: ApiClient, id: string, entryId: string) {
  const path = { id, entryId };
  return client.request('delete', '/apparatus/{id}/maintenance/{entryId}', { path });
}
