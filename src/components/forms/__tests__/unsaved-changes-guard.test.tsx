import { throwProblem } from '@test/fake-server/responses';
import { addNerisRoutes, NERIS_SETTINGS } from '@test/neris-stubs';
import { addOccupancy } from '@test/occupancy-records';
import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { saveNerisSettings } from '@/api/neris';

const REQUEST_DELAY_MS = 2000;

/** Opens an incident's form from its detail screen, with a server that is slow from then on. */
async function openEditForm() {
  const { server, admin, phone } = await createTestDepartment();
  const detailPath = `/incidents/${(await openIncident(admin)).id}`;
  await phone.signIn(admin);
  await renderApp(phone, detailPath);
  await pressControl('More actions');
  await pressControl('Edit incident');
  server.delayRequests(REQUEST_DELAY_MS);
  return { server, detailPath };
}

test('going back during a save offers no Discard, and goes back one screen once saved', async () => {
  const { detailPath } = await openEditForm();
  await fillField('Address', '420 Alder Street');
  await pressControl('Save changes');

  await pressControl('Back');
  expect(screen.queryByRole('button', { name: /^Discard/ })).toBeNull();
  await advanceTime(3 * REQUEST_DELAY_MS);

  expect(screen).toHavePathname(detailPath);
});

test('going back during the save of an unchanged form goes back one screen', async () => {
  const { server, admin, phone } = await createTestDepartment();
  const occupancy = await addOccupancy(admin);
  await phone.signIn(admin);
  await renderApp(phone, '/members');
  act(() => router.navigate(`/occupancies/${occupancy.id}/pre-plan`));
  await advanceTime();
  server.delayRequests(REQUEST_DELAY_MS);
  await pressControl('Save pre-plan');

  await pressControl('Back');
  await advanceTime(3 * REQUEST_DELAY_MS);

  expect(screen).toHavePathname('/members');
});

test('saving unchanged NERIS settings goes back without a request', async () => {
  const { server, admin, phone } = await createTestDepartment();
  addNerisRoutes(server.router);
  await saveNerisSettings(admin.client, NERIS_SETTINGS);
  await phone.signIn(admin);
  await renderApp(phone, '/members');
  act(() => router.navigate('/neris'));
  await advanceTime();
  server.delayRequests(REQUEST_DELAY_MS);

  await pressControl('Save changes');

  expect(screen).toHavePathname('/members');
});

test('saving an unchanged incident goes back without a request', async () => {
  const { detailPath } = await openEditForm();

  await pressControl('Save changes');

  expect(screen).toHavePathname(detailPath);
});

test('going back during a save that then fails asks before it discards the input', async () => {
  const { server } = await openEditForm();
  server.router.addRoute('patch', '/incidents/{id}', () => throwProblem(500, 'internal_error'));
  await fillField('Address', '420 Alder Street');
  await pressControl('Save changes');

  await pressControl('Back');
  await advanceTime(REQUEST_DELAY_MS);
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('420 Alder Street');
});
