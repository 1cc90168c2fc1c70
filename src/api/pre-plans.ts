import type { ApiClient } from './client';
import type { CreatePrePlanRequest, UpdatePrePlanRequest } from './schema';

export function fetchPrePlanChanges(client: ApiClient, cursor: number) {
  return client.request('get', '/pre-plans/changes', { query: { cursor } });
}

export function createPrePlan(client: ApiClient, body: CreatePrePlanRequest) {
  return client.request('post', '/pre-plans', { body });
}

export function updatePrePlan(client: ApiClient, id: string, body: UpdatePrePlanRequest) {
  return client.request('patch', '/pre-plans/{id}', { path: { id }, body });
}

export function deletePrePlan(client: ApiClient, id: string, version: number) {
  return client.request('delete', '/pre-plans/{id}', { path: { id }, query: { version } });
}
