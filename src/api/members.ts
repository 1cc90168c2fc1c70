import type { ApiClient } from './client';
import { fetchAllPages } from './pagination';
import type { Member } from './schema';

export function fetchRoster(client: ApiClient): Promise<Member[]> {
  return fetchAllPages((query) => client.request('get', '/members', { query }));
}
