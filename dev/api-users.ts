/** Creates users and departments through the API, for the demo data and for tests. */

import { randomUUID } from 'node:crypto';

import { createAuthApi } from '@/api/auth';
import { type ApiClient, type ApiClientOptions, createApiClient } from '@/api/client';
import { createDepartment, fetchMemberships } from '@/api/departments';
import { createInvite, redeemInvite } from '@/api/invites';
import type { CreateDepartmentRequest, Member, Role, Session, SignUpRequest } from '@/api/schema';

export const TEST_PASSWORD = 'test-password';
/** The default time zone of a department from `createAdmin`. */
export const TEST_TIME_ZONE = 'America/Chicago';

export type ApiServer = Pick<ApiClientOptions, 'serverUrl' | 'httpAdapter'>;

export interface ApiUser {
  server: ApiServer;
  session: Session;
  client: ApiClient;
}

export interface ApiMember extends ApiUser {
  member: Member;
}

export function createSessionClient(server: ApiServer, session: Session, departmentId?: string) {
  const credentials = { getAccessToken: () => session.accessToken, refreshTokens: async () => {} };
  return createApiClient({ ...server, credentials, departmentId });
}

/** Replaces the tokens of `session` in place, for a run that outlasts an access token. */
export async function refreshSession({ server, session }: Pick<ApiUser, 'server' | 'session'>) {
  Object.assign(session, await createAuthApi(server).refreshSession(session.refreshToken));
}

function attachMember(user: ApiUser, member: Member): ApiMember {
  return {
    ...user,
    member,
    client: createSessionClient(user.server, user.session, member.departmentId),
  };
}

export async function createUser(
  server: ApiServer,
  overrides: Partial<SignUpRequest> = {},
): Promise<ApiUser> {
  const session = await createAuthApi(server).signUp({
    name: 'Test User',
    email: `${randomUUID()}@example.org`,
    password: TEST_PASSWORD,
    ...overrides,
  });
  return { server, session, client: createSessionClient(server, session) };
}

/** Creates a department and returns its admin. */
export async function createAdmin(
  server: ApiServer,
  department: Partial<CreateDepartmentRequest> = {},
  account: Partial<SignUpRequest> = {},
): Promise<ApiMember> {
  const user = await createUser(server, { name: 'Test Admin', ...account });
  await createDepartment(user.client, {
    name: 'Test Fire',
    type: 'volunteer',
    timeZone: TEST_TIME_ZONE,
    ...department,
  });
  const [membership] = await fetchMemberships(user.client);
  if (!membership) throw new Error('GET /memberships omits the department that was just created');
  return attachMember(user, membership.member);
}

export async function createMember(
  admin: ApiMember,
  role: Role,
  account: Partial<SignUpRequest> = {},
): Promise<ApiMember> {
  const user = await createUser(admin.server, { name: `Test ${role}`, ...account });
  const invite = await createInvite(admin.client, { email: user.session.user.email, role });
  return attachMember(user, await redeemInvite(user.client, invite.code));
}
