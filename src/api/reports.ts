import type { ApiClient } from './client';
import type { CreateReportRequest, SaveReportRequest } from './schema';

export function fetchReport(client: ApiClient, id: string) {
  return client.request('get', '/reports/{id}', { path: { id } });
}

export function createReport(client: ApiClient, body: CreateReportRequest) {
  return client.request('post', '/reports', { body });
}

export function saveReport(client: ApiClient, id: string, body: SaveReportRequest) {
  return client.request('put', '/reports/{id}', { path: { id }, body });
}

export function submitReport(client: ApiClient, id: string, version: number) {
  return client.request('post', '/reports/{id}/submit', { path: { id }, body: { version } });
}
