import type { ApiClient } from './client';
import type { RequestOf } from './operations';
import type { Page } from './pagination';
import type { CreateInspectionRequest, Inspection, UpdateInspectionRequest } from './schema';
import { HTML_RESPONSE } from './transfers';

type InspectionQuery = RequestOf<'get', '/inspections'>['query'];
type FollowUpQuery = RequestOf<'get', '/inspections/follow-ups'>['query'];

export function fetchInspections(
  client: ApiClient,
  query: InspectionQuery,
): Promise<Page<Inspection>> {
  return client.request('get', '/inspections', { query });
}

export function fetchFollowUps(client: ApiClient, query: FollowUpQuery): Promise<Page<Inspection>> {
  return client.request('get', '/inspections/follow-ups', { query });
}

export function fetchInspection(client: ApiClient, id: string) {
  return client.request('get', '/inspections/{id}', { path: { id } });
}

export function fetchInspectionNotice(client: ApiClient, id: string) {
  return client.request('get', '/inspections/{id}/print', { path: { id } }, HTML_RESPONSE);
}

export function createInspection(client: ApiClient, body: CreateInspectionRequest) {
  return client.request('post', '/inspections', { body });
}

export function updateInspection(client: ApiClient, id: string, body: UpdateInspectionRequest) {
  return client.request('patch', '/inspections/{id}', { path: { id }, body });
}

export function deleteInspection(client: ApiClient, id: string) {
  return client.request('delete', '/inspections/{id}', { path: { id } });
}
