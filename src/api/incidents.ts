import type { DateRange } from '@/lib/dates';

import type { ApiClient } from './client';
import type { RequestOf } from './operations';
import { fetchAllPages, type Page } from './pagination';
import type {
  CreateIncidentRequest,
  Incident,
  StatusChangeRequest,
  UpdateIncidentRequest,
} from './schema';

type IncidentQuery = RequestOf<'get', '/incidents'>['query'];

export interface CalendarFilter extends DateRange {
  stationId?: string | null;
}

export function fetchIncidents(client: ApiClient, query: IncidentQuery): Promise<Page<Incident>> {
  return client.request('get', '/incidents', { query });
}

export function fetchIncidentsInProgress(client: ApiClient) {
  return fetchAllPages((page) => fetchIncidents(client, { status: 'open,active', ...page }));
}

export function fetchCalendar(client: ApiClient, query: CalendarFilter) {
  return client.request('get', '/incidents/calendar', { query });
}

export function fetchIncident(client: ApiClient, id: string) {
  return client.request('get', '/incidents/{id}', { path: { id } });
}

export function createIncident(client: ApiClient, body: CreateIncidentRequest) {
  return client.request('post', '/incidents', { body });
}

export function updateIncident(client: ApiClient, id: string, body: UpdateIncidentRequest) {
  return client.request('patch', '/incidents/{id}', { path: { id }, body });
}

export function changeStatus(client: ApiClient, id: string, body: StatusChangeRequest) {
  return client.request('post', '/incidents/{id}/status', { path: { id }, body });
}

export function closeIncident(client: ApiClient, id: string, forceClear: boolean) {
  return client.request('post', '/incidents/{id}/close', { path: { id }, body: { forceClear } });
}

export function reopenIncident(client: ApiClient, id: string) {
  return client.request('post', '/incidents/{id}/reopen', { path: { id } });
}

export function voidIncident(client: ApiClient, id: string) {
  return client.request('post', '/incidents/{id}/void', { path: { id } });
}
