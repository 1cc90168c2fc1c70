import type { ApiClient } from './client';
import { fetchAllPages } from './pagination';
import type { CreateDepartmentRequest, Membership } from './schema';

export function fetchMemberships(client: ApiClient): Promise<Membership[]> {
  return fetchAllPages((query) => client.request('get', '/memberships', { query }));
}

export function createDepartment(client: ApiClient, body: CreateDepartmentRequest) {
  return client.request('post', '/departments', { body });
}
