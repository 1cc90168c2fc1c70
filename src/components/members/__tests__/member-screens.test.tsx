import { createMember as createMemberWithAccount } from '@dev/api-users';
import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createMember, fetchMember, fetchRoster, updateMember } from '@/api/members';

async function createDepartmentWithMember() {
  const context = await createTestDepartment();
  const member = await createMember(context.admin.client, {
    name: 'Walt Hendricks',
    rank: 'Chaplain',
    phone: '(715) 555-0188 ext. 4',
  });
  await context.phone.signIn(context.admin);
  return { ...context, member };
}

test('the search matches a rank', async () => {
  const { phone } = await createDepartmentWithMember();
  await renderApp(phone, '/members');

  await fillField('Search members', 'chap');

  expect(screen.getByText('Walt Hendricks')).toBeVisible();
  expect(screen.queryByText('Test Admin')).toBeNull();
});

test('Clear filters restores the list after a search with no results', async () => {
  const { phone } = await createDepartmentWithMember();
  await renderApp(phone, '/members');
  await fillField('Search members', 'zeppelin');

  await pressControl('Clear filters');

  expect(screen.getByText('Walt Hendricks')).toBeVisible();
});

test('a deactivated member moves from the list to the Deactivated filter', async () => {
  const { phone } = await createDepartmentWithMember();
  await renderApp(phone, '/members');
  await pressControl('Walt Hendricks');

  await pressControl('More actions');
  await pressControl('Deactivate');
  await pressControl('Deactivate');
  await pressControl('Back');

  expect(screen.queryByText('Walt Hendricks')).toBeNull();
  await pressControl('Active');
  await pressControl('Deactivated', 'radio');
  expect(screen.getByText('Walt Hendricks')).toBeVisible();
});

test('a member can be called offline, without the extension', async () => {
  const { phone } = await createDepartmentWithMember();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(phone, '/members');
  phone.setConnected(false);

  await pressControl('Walt Hendricks');
  await pressControl('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:7155550188');
});

test("a role change keeps another admin's edit of the rank", async () => {
  const { phone, admin, member } = await createDepartmentWithMember();
  await renderApp(phone, `/members/${member.id}/edit`);
  await pressControl('Dispatcher', 'radio');
  await updateMember(admin.client, member.id, { rank: 'Captain' });

  await pressControl('Save changes');

  expect(await fetchMember(admin.client, member.id)).toMatchObject({
    role: 'dispatcher',
    rank: 'Captain',
  });
});

test('demoting the last admin shows why it is refused', async () => {
  const { phone, admin } = await createDepartmentWithMember();
  await renderApp(phone, `/members/${admin.member.id}/edit`);

  await pressControl('Responder', 'radio');
  await pressControl('Save changes');

  expect(
    screen.getByText('The department needs at least one active admin who can sign in.'),
  ).toBeVisible();
});

test('a name that is corrected after a lost response is saved on one member', async () => {
  const { phone, server, admin } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/members/new');
  await fillField('Full name', 'Nor Haddad');
  server.loseNextResponse('post', /members/);
  await pressControl('Add member');

  await fillField('Full name', 'Noor Haddad');
  await pressControl('Add member');

  expect(await fetchRoster(admin.client)).toMatchObject([
    { name: 'Noor Haddad' },
    { name: 'Test Admin' },
  ]);
});

test('a responder sees no control that manages members', async () => {
  const { phone, admin } = await createDepartmentWithMember();
  await phone.signIn(await createMemberWithAccount(admin, 'responder'));
  await renderApp(phone, '/members');
  expect(screen.queryByRole('button', { name: 'Add member' })).toBeNull();

  await pressControl('Walt Hendricks');

  expect(screen.getByRole('button', { name: 'Call' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit member|More actions|Invite/ })).toBeNull();
});

test('an unchanged member form closes on Save, also offline', async () => {
  const { phone, member } = await createDepartmentWithMember();
  await renderApp(phone, `/members/${member.id}/edit`);
  phone.setConnected(false);

  await pressControl('Save changes');

  expect(screen.queryByText('Edit member')).toBeNull();
});
