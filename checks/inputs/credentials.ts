import type { ApiMember, ApiUser } from '@dev/api-users';

/** Returns the headers of `user`, for a request that the typed client could not build. */
export function buildCredentialHeaders(user: ApiUser | ApiMember): Record<string, string> {
  return {
    Authorization: `Bearer ${user.session.accessToken}`,
    ...('member' in user && { 'X-Department-Id': user.member.departmentId }),
  };
}

/** An access token lasts 15 minutes, and a check can run longer. */
export async function refreshSession({ client, session }: ApiUser): Promise<void> {
  const body = { refreshToken: session.refreshToken };
  Object.assign(session, await client.request('post', '/auth/refresh', { body }));
}
