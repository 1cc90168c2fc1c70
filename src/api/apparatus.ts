import type { ApiClient } from './client';
import { fetchAllPages, type PageRequest } from './pagination';
import type {
  Apparatus,
  AssignApparatusRequest,
  CreateApparatusRequest,
  UpdateApparatusRequest,
} from './schema';

export function fetchFleet(client: ApiClient): Promise<Apparatus[]> {
  return fetchAllPages((query) => client.request('get', '/apparatus', { query }));
}

export function fetchApparatus(client: ApiClient, id: string) {
  return client.request('get', '/apparatus/{id}', { path: { id } });
}

export function createApparatus(client: ApiClient, body: CreateApparatusRequest) {
  return client.request('post', '/apparatus', { body });
}

export function updateApparatus(client: ApiClient, id: string, body: UpdateApparatusRequest) {
  return client.request('patch', '/apparatus/{id}', { path: { id }, body });
}

export function fetchRemovalPreview(client: ApiClient, id: string) {
  return client.request('get', '/apparatus/{id}/removal-preview', { path: { id } });
}

export function removeApparatus(client: ApiClient, id: string) {
  return client.request('delete', '/apparatus/{id}', { path: { id } });
}

export function fetchApparatusIncidents(client: ApiClient, id: string, query: PageRequest) {
  return client.request('get', '/apparatus/{id}/incidents', { path: { id }, query });
}

/** Assigns the apparatus to the incident, or changes the times that `body` has. */
export function assignApparatus(
  client: ApiClient,
  incidentId: string,
  apparatusId: string,
  body: AssignApparatusRequest = {},
) {
  const path = { id: incidentId, apparatusId };
  return client.request('put', '/incidents/{id}/apparatus/{apparatusId}', { path, body });
}

export function unassignApparatus(client: ApiClient, incidentId: string, apparatusId: string) {
  const path = { id: incidentId, apparatusId };
  return client.request('delete', '/incidents/{id}/apparatus/{apparatusId}', { path });
}
