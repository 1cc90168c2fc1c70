import type { ApiClient } from './client';
import type { CreateInviteRequest } from './schema';

export function createInvite(client: ApiClient, body: CreateInviteRequest) {
  return client.request('post', '/invites', { body });
}

export function redeemInvite(client: ApiClient, code: string) {
  return client.request('post', '/invites/redeem', { body: { code } });
}
