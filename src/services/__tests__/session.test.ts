import { createMember } from '@dev/api-users';
import { createAdminContext } from '@test/render-app';

import { fetchMemberships } from '@/api/departments';

test('the session is restored after a restart', async () => {
  const { phone, admin } = await createAdminContext();

  phone.killApp();

  expect((await phone.getAccount()).userId).toBe(admin.session.user.id);
});

test('concurrent requests with an expired token share one refresh', async () => {
  const { server, account } = await createAdminContext();
  const refreshSession = jest.spyOn(server.authApi, 'refreshSession');
  server.authApi.expireAccessTokens();

  await Promise.all([fetchMemberships(account.client), fetchMemberships(account.client)]);

  expect(refreshSession).toHaveBeenCalledTimes(1);
});

test('a revoked session signs the phone out', async () => {
  const { server, phone, account } = await createAdminContext();
  await server.authApi.revokeSession(account.credentials.store.getState());

  await expect(fetchMemberships(account.client)).rejects.toMatchObject({ status: 401 });

  expect((await phone.loadServices()).session.store.getState()).toEqual({
    account: null,
    wasRevoked: true,
  });
});

test('a read error in secure storage keeps the session', async () => {
  const { phone, admin } = await createAdminContext();
  phone.killApp();
  jest.spyOn(phone.adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));

  await expect(phone.loadServices()).rejects.toThrow('locked');

  expect((await phone.getAccount()).userId).toBe(admin.session.user.id);
});

test('signing out deletes the tokens and the cached records', async () => {
  const { phone } = await createAdminContext();

  await (await phone.loadServices()).session.signOut();

  expect(phone.secureItems.size).toBe(0);
  expect([...phone.storedItems.values()].join()).not.toContain('Test Fire');
});

test("a refresh that fails after sign-out leaves the next user's session intact", async () => {
  const { phone, admin, account } = await createAdminContext();
  const responder = await createMember(admin, 'responder');
  await (await phone.loadServices()).session.signOut();
  await phone.signIn(responder);

  await expect(fetchMemberships(account.client)).rejects.toMatchObject({ status: 401 });

  expect((await phone.getAccount()).userId).toBe(responder.session.user.id);
});

test('a slow write of the user does not overwrite newer tokens', async () => {
  const { phone, admin, account } = await createAdminContext();
  jest.spyOn(phone.adapters.secureStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    phone.secureItems.set(key, value);
  });

  void account.credentials.storeUser(admin.session.user);
  void account.credentials.refreshTokens();
  await jest.advanceTimersByTimeAsync(100);
  phone.killApp();

  expect((await phone.getAccount()).credentials.getAccessToken()).toBe(
    account.credentials.getAccessToken(),
  );
});
