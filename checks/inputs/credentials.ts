import type { ApiMember, ApiUser } from '@dev/api-users';

/** Returns the headers of `user`, for a request that the typed client could not build. */
export function buildCredentialHeaders(user: ApiUser | ApiMember): Record<string, string> {
  return {
    Authorization: `Bearer ${user.session.accessToken}`,
    ...('member' in user && { 'X-Department-Id': user.member.departmentId }),
  };
}
