import type { ApiClient } from './client';
import { fetchAllPages } from './pagination';
import type { CreateDepartmentRequest, Membership, UpdateDepartmentRequest } from './schema';

export function fetchMemberships(client: ApiClient): Promise<Membership[]> {
  return fetchAllPages((query) => client.request('get', '/memberships', { query }));
}

export function createDepartment(client: ApiClient, body: CreateDepartmentRequest) {
  return client.request('post', '/departments', { body });
}

export function updateDepartment(client: ApiClient, id: string, body: UpdateDepartmentRequest) {
  return client.request('patch', '/departments/{id}', { path: { id }, body });
}
