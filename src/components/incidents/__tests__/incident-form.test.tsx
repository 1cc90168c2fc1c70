import { createMember } from '@dev/api-users';
import { throwFieldError } from '@test/fake-server/responses';
import { openIncident } from '@test/records';
import {
  createAdminContext,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { fetchIncidentsInProgress, updateIncident } from '@/api/incidents';

async function fillNewIncident(phone, address = '418 Alder Street') {
  await renderApp(phone, '/incidents/new');
  await pressControl('Fire', 'radio');
  await fillField('Address', address);
}

test('an empty form shows a message on each required field', async () => {
  await renderApp((await createAdminContext()).phone, '/incidents/new');

  await pressControl('Open incident');

  expect(screen.getByText('Choose a type.')).toBeVisible();
  expect(screen.getByText('Enter an address.')).toBeVisible();
});

test('a station error shows the station field in a department with no stations', async () => {
  const { server, phone } = await createAdminContext();
  server.router.addRoute('post', '/incidents', () => throwFieldError('stationId', 'invalid_value'));
  await fillNewIncident(phone);

  await pressControl('Open incident');

  expect(screen.getByRole('button', { name: /^Station/ })).toBeVisible();
});

test('a field error from the server is shown, and the input is kept', async () => {
  const { server, phone } = await createAdminContext();
  server.router.addRoute('post', '/incidents', () => throwFieldError('openedAt', 'in_future'));
  await fillNewIncident(phone);

  await pressControl('Open incident');

  expect(screen.getByText("This can't be in the future.")).toBeVisible();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('418 Alder Street');
});

test('an address with an incident in progress shows a warning', async () => {
  const { admin, phone } = await createAdminContext();
  await openIncident(admin);

  await fillNewIncident(phone, '418 alder st.');

  expect(screen.getByText('This address already has a call in progress')).toBeVisible();
});

test('sending again after a lost response gives one incident with the latest input', async () => {
  const { server, admin, phone } = await createAdminContext();
  await fillNewIncident(phone);
  server.loseNextResponse('post', /^\/incidents$/);
  await pressControl('Open incident');

  await fillField('Address', '481 Alder Street');
  await pressControl('Open incident');

  expect(await fetchIncidentsInProgress(admin.client)).toMatchObject([
    { number: '2027-0001', address: '481 Alder Street' },
  ]);
});

test('an edit leaves the other fields as they are on the server', async () => {
  const { admin, phone } = await createAdminContext();
  const { id } = await openIncident(admin, { lat: 44.5236789, lng: -89.5746789 });
  await renderApp(phone, `/incidents/${id}/edit`);
  await updateIncident(admin.client, id, { notes: 'Second floor' });

  await fillField('Address', '420 Alder Street');
  await pressControl('Save changes');

  expect(await fetchIncidentsInProgress(admin.client)).toMatchObject([
    { address: '420 Alder Street', notes: 'Second floor', lat: 44.5236789 },
  ]);
});

test('a responder who follows a link to the form sees No access', async () => {
  const { admin, phone } = await createTestDepartment();
  await phone.signIn(await createMember(admin, 'responder'));

  await renderApp(phone, '/incidents/new');

  expect(screen.getByText('No access')).toBeVisible();
});
