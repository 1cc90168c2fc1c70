import type { ApiClient } from './client';
import { fetchAllPages } from './pagination';
import type { CreateDepartmentRequest, Membership, UpdateDepartmentRequest } from './schema';

/** Returns the oldest department first. The server pages by department id. */
export async function fetchMemberships(client: ApiClient): Promise<Membership[]> {
  const memberships = await fetchAllPages((query) =>
    client.request('get', '/memberships', { query }),
  );
  return memberships.sort(
    (first, second) =>
      Date.parse(first.department.createdAt) - Date.parse(second.department.createdAt),
  );
}

export function createDepartment(client: ApiClient, body: CreateDepartmentRequest) {
  return client.request('post', '/departments', { body });
}

export function updateDepartment(client: ApiClient, id: string, body: UpdateDepartmentRequest) {
  return client.request('patch', '/departments/{id}', { path: { id }, body });
}
