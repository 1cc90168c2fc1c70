import { createUser } from '@dev/api-users';
import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { createInvite, fetchInvites } from '@/api/invites';

test('a second invite with the same address and role is sent with a new id', async () => {
  const { server, admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/invites/new');
  const sentIds = new Set<string>();
  server.interceptor = (request, forwardRequest) => {
    if (request.method === 'post') sentIds.add(JSON.parse(request.data).id);
    return forwardRequest();
  };
  await fillField('Email', 'noor@example.org');
  await pressControl('Create invite');

  await pressControl('Invite another');
  await fillField('Email', 'noor@example.org');
  await pressControl('Create invite');

  expect(sentIds.size).toBe(2);
});

test('creating an invite guards its code against a double tap', async () => {
  const { admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/invites/new');
  await fillField('Email', 'noor@example.org');

  await pressControl('Create invite');

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('an invite that is edited after a lost response replaces the first', async () => {
  const { server, admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/invites/new');
  server.loseNextResponse('post', /^\/invites$/);
  await fillField('Email', 'nor@example.org');
  await pressControl('Create invite');

  await fillField('Email', 'noor@example.org');
  await pressControl('Create invite');

  expect(await fetchInvites(admin.client)).toMatchObject([{ email: 'noor@example.org' }]);
});

test('joining again after a lost response opens the department', async () => {
  const { server, admin, phone } = await createTestDepartment();
  const user = await createUser(admin.server);
  const { code } = await createInvite(admin.client, {
    email: 'noor@example.org',
    role: 'responder',
  });
  await phone.signIn(user);
  await renderApp(phone, '/departments');
  await pressControl(/^Enter invite code/);
  server.loseNextResponse('post', /^\/invites\/redeem$/);
  await fillField('Invite code', code);
  await pressControl('Join department');

  await pressControl('Join department');

  expect(screen).toHavePathname('/');
});
