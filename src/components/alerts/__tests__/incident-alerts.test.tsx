import { createMember } from '@dev/api-users';
import { throwProblem } from '@test/fake-server/responses';
import { openIncident } from '@test/records';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { closeIncident } from '@/api/incidents';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { HOUR_MS } from '@/lib/instants';

const BANNER_TEXT = 'New call · Fire';

async function renderSettings() {
  const { server, admin, phone } = await createTestDepartment();
  server.router.addRoute('get', '/notification-preferences', () => ({ emailOnNewIncident: false }));
  const dispatcher = await createMember(admin, 'dispatcher');
  await openIncident(admin, { address: '72 Orchard Lane' });
  await phone.signIn(dispatcher);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  const view = await renderApp(phone, '/settings');
  return { admin, dispatcher, vibrate, view };
}

test('a new incident raises a banner that opens it', async () => {
  const { admin, view } = await renderSettings();
  const { id } = await openIncident(admin);
  await advanceTime(POLL_INTERVAL_MS);

  await pressControl(/New call · Fire/);

  expect(view.getPathname()).toBe(`/incidents/${id}`);
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a new incident vibrates once, and its dismissed banner does not return', async () => {
  const { admin, vibrate } = await renderSettings();
  await openIncident(admin);
  await advanceTime(POLL_INTERVAL_MS);

  await pressControl('Dismiss alert');
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('the banner disappears when the incident closes', async () => {
  const { admin } = await renderSettings();
  const { id } = await openIncident(admin);
  await advanceTime(POLL_INTERVAL_MS);
  expect(screen.getByText(BANNER_TEXT)).toBeVisible();

  await closeIncident(admin.client, id, false);
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test("earlier, backdated and the member's own incidents raise no alert", async () => {
  const { admin, dispatcher, vibrate } = await renderSettings();

  await openIncident(admin, { openedAt: new Date(Date.now() - 2 * HOUR_MS).toISOString() });
  await openIncident(dispatcher);
  await advanceTime(POLL_INTERVAL_MS);

  expect(vibrate).not.toHaveBeenCalled();
});

test('the email setting has no switch until a retry loads its value', async () => {
  const { server, admin, phone } = await createTestDepartment();
  server.router.addRoute('get', '/notification-preferences', () =>
    throwProblem(500, 'internal_error'),
  );
  await phone.signIn(admin);
  await renderApp(phone, '/settings');
  expect(screen.queryByRole('switch', { name: /Email me new calls/ })).toBeNull();

  server.router.addRoute('get', '/notification-preferences', () => ({ emailOnNewIncident: true }));
  await pressControl(/Tap to try again/);

  expect(screen.getByRole('switch', { name: /Email me new calls/ })).toBeChecked();
});
