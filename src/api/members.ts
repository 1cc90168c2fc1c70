import type { ApiClient } from './client';
import { fetchAllPages, type PageRequest } from './pagination';
import type { CreateMemberRequest, Member, UpdateMemberRequest } from './schema';

export function fetchRoster(client: ApiClient): Promise<Member[]> {
  return fetchAllPages((query) => client.request('get', '/members', { query }));
}

export function fetchMember(client: ApiClient, id: string) {
  return client.request('get', '/members/{id}', { path: { id } });
}

export function fetchMemberResponses(client: ApiClient, id: string, query: PageRequest) {
  return client.request('get', '/members/{id}/responses', { path: { id }, query });
}

export function createMember(client: ApiClient, body: CreateMemberRequest) {
  return client.request('post', '/members', { body });
}

export function updateMember(client: ApiClient, id: string, body: UpdateMemberRequest) {
  return client.request('patch', '/members/{id}', { path: { id }, body });
}
