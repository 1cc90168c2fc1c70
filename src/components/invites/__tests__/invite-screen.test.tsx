import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';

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
