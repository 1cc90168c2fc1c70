import { createMember } from '@dev/api-users';
import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { createNote } from '@/api/activity';
import { updateMember } from '@/api/members';

async function renderActivityLog() {
  const context = await createTestDepartment();
  const responder = await createMember(context.admin, 'responder', { name: 'Jo Lindqvist' });
  await createNote(responder.client, { note: 'Bay door sticks' });
  await createNote(context.admin.client, { note: 'Bridge closed' });
  await context.phone.signIn(context.admin);
  await renderApp(context.phone, '/activity');
  return context;
}

test('a note that is sent again after a lost response is listed once', async () => {
  const { server } = await renderActivityLog();
  await pressControl('Add note');
  await fillField('Note', 'Hydrant out of service');
  server.loseNextResponse('post', /activity/);
  await pressControl('Add to log');

  await pressControl('Add to log');

  expect(await screen.findAllByText('Hydrant out of service')).toHaveLength(1);
});

test("the member filter lists that member's entries until it is cleared", async () => {
  await renderActivityLog();

  await pressControl('Member');
  await pressControl('Jo Lindqvist', 'radio');

  expect(await screen.findByText('Bay door sticks')).toBeVisible();
  expect(screen.queryByText('Bridge closed')).toBeNull();
  await pressControl('Jo Lindqvist', 'checkbox');
  expect(screen.getByText('Bridge closed')).toBeVisible();
});

test('the member filter offers a deactivated member', async () => {
  const { admin, phone } = await createTestDepartment();
  const { member } = await createMember(admin, 'responder', { name: 'Gus Pellerin' });
  await updateMember(admin.client, member.id, { active: false });
  await phone.signIn(admin);
  await renderApp(phone, '/activity');

  await pressControl('Member');

  expect(await screen.findByRole('radio', { name: /Gus Pellerin/ })).toBeVisible();
});

test('a date range without entries shows No results', async () => {
  await renderActivityLog();

  await pressControl('To');
  await fillField('Date picker', '2027-01-08');

  expect(await screen.findByText('No results')).toBeVisible();
});
