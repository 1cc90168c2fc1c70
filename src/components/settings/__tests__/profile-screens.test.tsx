import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { screen } from 'expo-router/testing-library';

import { updateMember } from '@/api/members';
import { MINUTE_MS } from '@/lib/instants';

async function openSettingsForm(rowName: RegExp) {
  const { server, admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/settings');
  await pressControl(rowName);
  return { server, admin };
}

test('My profile shows a refetched name, and keeps the edited phone number', async () => {
  const { admin } = await openSettingsForm(/My profile/);
  await fillField('Phone', '555-0142');

  await updateMember(admin.client, admin.member.id, { name: 'Noor Haddad', phone: '555-0100' });
  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Noor Haddad');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555-0142');
});

test('the department profile shows a refetched type, and saves only the edited name', async () => {
  const { server } = await openSettingsForm(/Department profile/);
  const { record } = server.router.database.departments[0];
  const updateDepartment = jest.fn(({ body }) => Object.assign(record, body));
  server.router.addRoute('patch', '/departments/{id}', updateDepartment);
  // The schema trims the name, so the form still differs from the values that the save refetches.
  await fillField('Department name', 'Oak Hill Fire ');

  record.type = 'career';
  await advanceTime(MINUTE_MS);
  expect(screen.getByRole('radio', { name: 'Career' })).toBeChecked();
  await pressControl('Save changes');

  expect(updateDepartment.mock.calls[0][0].body).toEqual({ name: 'Oak Hill Fire' });
  expect(screen).toHavePathname('/settings');
});
