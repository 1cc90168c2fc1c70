import { createMember } from '@dev/api-users';
import { openIncident, setStatus } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { act, screen } from '@testing-library/react-native';

import { closeIncident, fetchIncident } from '@/api/incidents';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { enqueueStatusChange } from '@/services/incidents/status-changes';

async function createResponderContext() {
  const { admin, phone } = await createTestDepartment();
  const responder = await createMember(admin, 'responder');
  await phone.signIn(responder);
  return { admin, responder, phone, incident: await openIncident(admin) };
}

test('one press on a live card records Responding', async () => {
  const { responder, phone, incident } = await createResponderContext();
  await renderApp(phone);

  await pressControl('Responding');

  expect((await fetchIncident(responder.client, incident.id)).ownState).toBe('responding');
});

test('a double press does not also record On Scene', async () => {
  const { responder, phone, incident } = await createResponderContext();
  await renderApp(phone);

  await pressControl('Responding');
  await pressControl('On Scene');

  expect((await fetchIncident(responder.client, incident.id)).ownState).toBe('responding');
});

test('responding to a second incident offers to clear the first', async () => {
  const { admin, responder, phone, incident } = await createResponderContext();
  await setStatus(responder, incident.id, 'on_scene');
  await openIncident(admin, { address: '72 Orchard Lane' });
  await renderApp(phone);

  await pressControl('Responding');
  await pressControl('Clear me');

  expect((await fetchIncident(responder.client, incident.id)).ownState).toBe('cleared');
});

test('only two incidents in progress show until Show all is pressed', async () => {
  const { admin, phone } = await createResponderContext();
  await Promise.all([openIncident(admin), openIncident(admin)]);
  await renderApp(phone);
  expect(screen.getAllByRole('button', { name: 'Responding' })).toHaveLength(2);

  await pressControl('Show all 3');

  expect(screen.getAllByRole('button', { name: 'Responding' })).toHaveLength(3);
});

test('a new incident appears with the next poll', async () => {
  const { admin, phone } = await createResponderContext();
  await renderApp(phone);

  await openIncident(admin);
  await advanceTime(10_000);

  expect(screen.getByText('2 calls in progress')).toBeVisible();
});

test('a closed card shows the total that responded', async () => {
  const { admin, responder, phone, incident } = await createResponderContext();
  await setStatus(responder, incident.id, 'on_scene');
  await closeIncident(admin.client, incident.id, true);

  await renderApp(phone);

  expect(await screen.findByText('1 total')).toBeVisible();
});

test('selecting a day lists its incidents', async () => {
  const { admin, phone } = await createResponderContext();
  await openIncident(admin, { type: 'ems', openedAt: '2027-01-06T23:30:00-06:00' });
  await renderApp(phone);

  await pressControl('Wednesday, January 6, 1 incident', 'radio');

  expect(await screen.findByRole('button', { name: /23:30 · EMS/ })).toHaveTextContent(/2027-0002/);
});

test('a responder has no New incident button', async () => {
  const { phone } = await createResponderContext();

  await renderApp(phone);

  expect(screen.getByText('1 call in progress')).toBeVisible();
  expect(screen.queryByText('New incident')).toBeNull();
});

test('after an offline cold start, an incident that was never opened takes a status', async () => {
  const { phone, incident } = await createResponderContext();
  await renderApp(phone);
  phone.setConnected(false);
  await restartApp(phone, `/incidents/${incident.id}`);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await pressControl('On Scene');

  expect(screen.getByText('1 now')).toBeVisible();
  expect(screen.getByText('1 waiting to send')).toBeVisible();
});

test("a status queued for another member does not mark the dispatcher's own as pending", async () => {
  const { admin, responder, phone, incident } = await createResponderContext();
  await setStatus(admin, incident.id, 'on_scene');
  const department = await phone.signInToDepartment(admin);
  await renderApp(phone);
  phone.setConnected(false);

  const change = { incident, member: responder.member, recorder: admin.member };
  act(() => enqueueStatusChange(department, { ...change, state: 'responding' }));
  await advanceTime();

  expect(screen.getByText('You are on scene')).toBeVisible();
});
