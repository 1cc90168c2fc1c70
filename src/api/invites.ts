import type { ApiClient } from './client';
import { fetchAllPages } from './pagination';
import type { CreateInviteRequest, Invite } from './schema';

export function fetchInvites(client: ApiClient): Promise<Invite[]> {
  return fetchAllPages((query) => client.request('get', '/invites', { query }));
}

export function createInvite(client: ApiClient, body: CreateInviteRequest) {
  return client.request('post', '/invites', { body });
}

export function resendInvite(client: ApiClient, id: string) {
  return client.request('post', '/invites/{id}/resend', { path: { id } });
}

export function revokeInvite(client: ApiClient, id: string) {
  return client.request('delete', '/invites/{id}', { path: { id } });
}

export function redeemInvite(client: ApiClient, code: string) {
  return client.request('post', '/invites/redeem', { body: { code } });
}
