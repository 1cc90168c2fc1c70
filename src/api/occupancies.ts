import type { ApiClient } from './client';
import type { RequestOf } from './operations';
import type { Page, PageRequest } from './pagination';
import type { CreateOccupancyRequest, Incident, Occupancy, UpdateOccupancyRequest } from './schema';

export type OccupancyQuery = NonNullable<RequestOf<'get', '/occupancies'>['query']>;

export function fetchOccupancies(
  client: ApiClient,
  query: OccupancyQuery,
): Promise<Page<Occupancy>> {
  return client.request('get', '/occupancies', { query });
}

export function fetchOccupancyCounts(client: ApiClient, stationId?: string) {
  return client.request('get', '/occupancies/counts', { query: { stationId } });
}

export function fetchOccupancy(client: ApiClient, id: string) {
  return client.request('get', '/occupancies/{id}', { path: { id } });
}

export function fetchOccupancyIncidents(
  client: ApiClient,
  id: string,
  query: PageRequest,
): Promise<Page<Incident>> {
  return client.request('get', '/occupancies/{id}/incidents', { path: { id }, query });
}

export function createOccupancy(client: ApiClient, body: CreateOccupancyRequest) {
  return client.request('post', '/occupancies', { body });
}

export function updateOccupancy(client: ApiClient, id: string, body: UpdateOccupancyRequest) {
  return client.request('patch', '/occupancies/{id}', { path: { id }, body });
}

export function removeOccupancy(client: ApiClient, id: string) {
  return client.request('delete', '/occupancies/{id}', { path: { id } });
}

export function restoreOccupancy(client: ApiClient, id: string) {
  return client.request('post', '/occupancies/{id}/restore', { path: { id } });
}
