import type { ApiClient } from './client';
import { fetchAllPages, type PageRequest } from './pagination';
import type {
  CreateEquipmentCheckRequest,
  CreateEquipmentItemRequest,
  EquipmentDefect,
  EquipmentItem,
  ResolveDefectRequest,
  UpdateEquipmentItemRequest,
} from './schema';

export function fetchEquipmentItems(client: ApiClient, id: string): Promise<EquipmentItem[]> {
  return fetchAllPages((query) =>
    client.request('get', '/apparatus/{id}/equipment', { path: { id }, query }),
  );
}

export function createEquipmentItem(
  client: ApiClient,
  id: string,
  body: CreateEquipmentItemRequest,
) {
  return client.request('post', '/apparatus/{id}/equipment', { path: { id }, body });
}

export function updateEquipmentItem(
  client: ApiClient,
  id: string,
  itemId: string,
  body: UpdateEquipmentItemRequest,
) {
  return client.request('patch', '/apparatus/{id}/equipment/{itemId}', {
    path: { id, itemId },
    body,
  });
}

export function removeEquipmentItem(client: ApiClient, id: string, itemId: string) {
  return client.request('delete', '/apparatus/{id}/equipment/{itemId}', { path: { id, itemId } });
}

export function fetchEquipmentChecks(client: ApiClient, id: string, query: PageRequest = {}) {
  return client.request('get', '/apparatus/{id}/checks', { path: { id }, query });
}

export function fetchEquipmentCheck(client: ApiClient, id: string, checkId: string) {
  return client.request('get', '/apparatus/{id}/checks/{checkId}', { path: { id, checkId } });
}

export function createEquipmentCheck(
  client: ApiClient,
  id: string,
  body: CreateEquipmentCheckRequest,
) {
  return client.request('post', '/apparatus/{id}/checks', { path: { id }, body });
}

export function fetchOpenDefects(client: ApiClient, id: string): Promise<EquipmentDefect[]> {
  return fetchAllPages((query) =>
    client.request('get', '/apparatus/{id}/defects', { path: { id }, query }),
  );
}

export function resolveDefect(
  client: ApiClient,
  id: string,
  defectId: string,
  body: ResolveDefectRequest = {},
) {
  const path = { id, defectId };
  return client.request('post', '/apparatus/{id}/defects/{defectId}/resolve', { path, body });
}
