import type { ApiClient } from './client';
import type {
  CorrectEmailRequest,
  DeleteAccountRequest,
  SetPasswordRequest,
  UpdateAccountRequest,
  UpdateMembershipRequest,
} from './schema';

export function fetchUser(client: ApiClient) {
  return client.request('get', '/account', {});
}

export function updateUser(client: ApiClient, body: UpdateAccountRequest) {
  return client.request('patch', '/account', { body });
}

export function updateOwnMembership(client: ApiClient, body: UpdateMembershipRequest) {
  return client.request('patch', '/account/membership', { body });
}

export function setPassword(client: ApiClient, body: SetPasswordRequest) {
  return client.request('put', '/account/password', { body });
}

export function correctEmail(client: ApiClient, body: CorrectEmailRequest) {
  return client.request('put', '/account/email', { body });
}

export function resendVerificationLink(client: ApiClient) {
  return client.request('post', '/account/email/resend', {});
}

export function verifyEmail(client: ApiClient, token: string) {
  return client.request('post', '/account/email/verify', { body: { token } });
}

export function deleteAccount(client: ApiClient, body: DeleteAccountRequest) {
  return client.request('post', '/account/delete', { body });
}
