import { createMember, createUser, TEST_PASSWORD } from '@dev/api-users';

import { createAuthApi } from '@/api/auth';
import { fetchMemberships } from '@/api/departments';
import { createInvite, fetchInvites, redeemInvite } from '@/api/invites';
import { ROLES } from '@/lib/department-forms';

import { ROLE_PERMISSIONS } from '../fake-server/caller';
import { expect, test } from './fixtures';

test('sign-in ignores the case of the email', async ({ server }) => {
  const { user } = (await createUser(server)).session;

  const session = await createAuthApi(server).signIn({
    email: user.email.toUpperCase(),
    password: TEST_PASSWORD,
  });

  expect(session.user).toEqual(user);
});

test('sign-in rejects an incorrect password', async ({ server }) => {
  const { email } = (await createUser(server)).session.user;

  const request = createAuthApi(server).signIn({ email, password: 'incorrect' });

  await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
});

test('sign-up rejects a registered email', async ({ server }) => {
  const { email } = (await createUser(server)).session.user;

  await expect(createUser(server, { email })).rejects.toMatchObject({
    status: 409,
    code: 'email_taken',
  });
});

test('a revoked session cannot be refreshed', async ({ server }) => {
  const { session } = await createUser(server);
  const authApi = createAuthApi(server);

  await authApi.revokeSession(session);

  await expect(authApi.refreshSession(session.refreshToken)).rejects.toMatchObject({
    status: 401,
    code: 'unauthenticated',
  });
});

for (const role of ROLES) {
  test(`a membership lists the permissions of the role ${role}`, async ({ admin }) => {
    const { client } = await createMember(admin, role);

    expect(await fetchMemberships(client)).toMatchObject([{ permissions: ROLE_PERMISSIONS[role] }]);
  });
}

test('a used invite code is rejected', async ({ server, admin }) => {
  const { code } = await createInvite(admin.client, {
    email: 'new@example.org',
    role: 'responder',
  });
  const { client } = await createUser(server);
  await redeemInvite(client, code);

  await expect(redeemInvite(client, code)).rejects.toMatchObject({
    status: 409,
    code: 'invite_already_used',
  });
});

test('an unknown magic link token is rejected', async ({ server }) => {
  const request = createAuthApi(server).redeemMagicLink('unknown');

  await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_link' });
});

test('pending invites omit used ones', async ({ admin }) => {
  await createMember(admin, 'responder');
  await createInvite(admin.client, { email: 'new@example.org', role: 'responder' });

  expect(await fetchInvites(admin.client)).toMatchObject([{ email: 'new@example.org' }]);
});
