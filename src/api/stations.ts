import type { ApiClient } from './client';
import { fetchAllPages } from './pagination';
import type { CreateStationRequest, Station, UpdateStationRequest } from './schema';

export function fetchStations(client: ApiClient): Promise<Station[]> {
  return fetchAllPages((query) => client.request('get', '/stations', { query }));
}

export function createStation(client: ApiClient, body: CreateStationRequest) {
  return client.request('post', '/stations', { body });
}

export function updateStation(client: ApiClient, id: string, body: UpdateStationRequest) {
  return client.request('patch', '/stations/{id}', { path: { id }, body });
}

export function deleteStation(client: ApiClient, id: string) {
  return client.request('delete', '/stations/{id}', { path: { id } });
}
