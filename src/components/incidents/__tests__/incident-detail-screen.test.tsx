import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { NARRATIVE } from '@test/report-records';
import { screen } from '@testing-library/react-native';

import { changeStatus, fetchIncident } from '@/api/incidents';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';
import { MINUTE_MS } from '@/lib/instants';

async function renderIncident() {
  const { admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin, { openedAt: '2027-01-09T13:00:00-06:00' });
  await phone.signIn(admin);
  await renderApp(phone, `/incidents/${incident.id}`);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  return { admin, phone, incident };
}

test('Responding is disabled after On Scene', async () => {
  await renderIncident();

  await pressControl('On Scene');

  expect(screen.getByRole('button', { name: 'Responding' })).toBeDisabled();
});

test('a change made offline is marked as pending until it is sent', async () => {
  const { phone } = await renderIncident();
  phone.setConnected(false);
  await pressControl('Responding');
  expect(screen.getByText('Waiting to send')).toBeVisible();

  phone.setConnected(true);
  await advanceTime();

  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('a delayed entry shows when it happened and when it was received', async () => {
  const { admin, incident } = await renderIncident();

  await changeStatus(admin.client, incident.id, { state: 'on_scene', ageMs: 85 * MINUTE_MS });
  await advanceTime(10_000);

  expect(screen.getByText('13:07')).toBeVisible();
  expect(screen.getByText('Received 14:32')).toBeVisible();
});

test("a double press on the report's Submit does not also record Cleared", async () => {
  const { admin, incident } = await renderIncident();
  await pressControl(/Write report/);
  await fillField('Narrative', NARRATIVE);

  await pressControl('Submit');
  await pressControl('Cleared');

  expect((await fetchIncident(admin.client, incident.id)).ownState).toBeNull();
});
