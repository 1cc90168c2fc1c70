import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { recordSession } from '@test/training-records';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const RESPONSE_DELAY_MS = 5000;

/** Saves a form, and opens an incident above it before the response arrives. */
async function coverSavingForm() {
  const { server, admin, phone } = await createTestDepartment();
  const session = await recordSession(admin);
  const incident = await openIncident(admin);
  await phone.signIn(admin);
  await renderApp(phone, `/training/${session.id}`);
  await pressControl('Take attendance');
  await fillField('Topic', 'Ice rescue');
  server.delayRequests(RESPONSE_DELAY_MS);
  await pressControl('Save changes');
  act(() => router.push(`/incidents/${incident.id}`));
  await advanceTime(RESPONSE_DELAY_MS);
}

test('a save that ends under another screen leaves that screen open', async () => {
  await coverSavingForm();

  expect(screen.getByRole('button', { name: 'On Scene' })).toBeVisible();
});

test('a department save that ends under another screen leaves that screen open', async () => {
  const { server, admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  await phone.signIn(admin);
  await renderApp(phone, '/');
  act(() => router.push('/settings/department'));
  await fillField('Department name', 'Oak Hill Fire');
  server.delayRequests(RESPONSE_DELAY_MS);
  await pressControl('Save changes');

  act(() => router.push(`/incidents/${incident.id}`));
  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByRole('button', { name: 'On Scene' })).toBeVisible();
});

test('a form that was saved under another screen closes on return', async () => {
  await coverSavingForm();

  await pressControl('Back');
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Take attendance' })).toBeVisible();
});
