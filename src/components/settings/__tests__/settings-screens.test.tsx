import {
  advanceTime,
  createAdminContext,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { screen } from 'expo-router/testing-library';

import { updateMember } from '@/api/members';
import { MINUTE_MS } from '@/lib/instants';

async function openSettingsForm(rowName: RegExp) {
  const { server, admin, phone } = await createAdminContext();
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

async function editDepartmentDuringChange() {
  const { server } = await openSettingsForm(/Department profile/);
  const { record } = server.router.database.departments[0];
  // The schema trims the name, so the form still differs from the values that the save refetches.
  await fillField('Department name', 'Oak Hill Fire ');
  record.type = 'career';
  await advanceTime(MINUTE_MS);
  return { server, record };
}

test('the department profile shows a refetched type', async () => {
  await editDepartmentDuringChange();

  expect(screen.getByRole('radio', { name: 'Career' })).toBeChecked();
});

test('the department profile saves only the edited name after a refetch', async () => {
  const { server, record } = await editDepartmentDuringChange();
  const updateDepartment = jest.fn(({ body }) => Object.assign(record, body));
  server.router.addRoute('patch', '/departments/{id}', updateDepartment);

  await pressControl('Save changes');

  expect(updateDepartment.mock.calls[0][0].body).toEqual({ name: 'Oak Hill Fire' });
  expect(screen).toHavePathname('/settings');
});

test('an email opt-in that cannot be saved stays off and says why', async () => {
  const { server, phone } = await createAdminContext();
  server.router.addRoute('get', '/notification-preferences', () => ({ emailOnNewIncident: false }));
  await renderApp(phone, '/settings');
  phone.setConnected(false);

  await pressControl(/Email me new calls/, 'switch');

  expect(screen.getByRole('switch', { name: /Email me new calls/ })).not.toBeChecked();
  expect(screen.getByText(/^Offline\. /)).toBeVisible();
});

test.each([/My profile/, /Department profile/])(
  'the unchanged form of %s closes on Save while the server does not respond',
  async (rowName) => {
    const { server } = await openSettingsForm(rowName);
    server.interceptor = () => new Promise(() => {});

    await pressControl('Save changes');

    expect(screen).toHavePathname('/settings');
  },
);
