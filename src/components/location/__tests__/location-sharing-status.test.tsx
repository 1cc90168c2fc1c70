import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { LiveIncidents } from '@/components/home/live-incidents';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/gestures';

async function createIncidentContext() {
  const { server, admin, phone } = await createTestDepartment();
  server.router.addRoute('get', '/notification-preferences', () => ({ emailOnNewIncident: false }));
  const { id } = await openIncident(admin);
  await phone.signIn(admin);
  return { phone, incidentUrl: `/incidents/${id}` };
}

test('the sharing line shows from Responding until On Scene', async () => {
  const { phone, incidentUrl } = await createIncidentContext();
  await renderApp(phone, incidentUrl);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl('Responding');
  await act(() => phone.location.emitPosition());
  expect(screen.getByText('Sharing your location with dispatch')).toBeVisible();

  await pressControl('On Scene');

  expect(screen.queryByText('Sharing your location with dispatch')).toBeNull();
});

test.each(['denied', 'servicesDisabled'])(
  "with access %s, the banner opens the phone's settings",
  async (access) => {
    const { phone } = await createIncidentContext();
    phone.location.access = access;
    await renderApp(phone);
    await pressControl('Responding');

    await pressControl(/Location not shared/);

    expect(phone.location.openSettings).toHaveBeenCalled();
  },
);

test('a failed start shows the banner', async () => {
  const { phone, incidentUrl } = await createIncidentContext();
  phone.location.startUpdates.mockRejectedValue(new Error('the foreground service cannot start'));
  await renderApp(phone, incidentUrl);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await pressControl('Responding');

  expect(screen.getByText('Location not shared')).toBeVisible();
});

test('disabling location services while sharing shows the banner', async () => {
  const { phone, incidentUrl } = await createIncidentContext();
  await renderApp(phone, incidentUrl);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl('Responding');

  phone.location.access = 'servicesDisabled';
  await advanceTime(15_000);

  expect(screen.getByText('Location not shared')).toBeVisible();
});

test('a disabled preference survives a restart and shows the banner', async () => {
  const { phone, incidentUrl } = await createIncidentContext();
  await renderApp(phone, '/settings');
  await pressControl(/Share my location/, 'switch');
  await restartApp(phone, incidentUrl);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await pressControl('Responding');

  expect(screen.getByText('Location not shared')).toBeVisible();
  expect(phone.location.requestAccess).not.toHaveBeenCalled();
  expect(phone.location.isSubscribed).toBe(false);
});

test("the banner's text scales no more than the status buttons", async () => {
  const { phone, incidentUrl } = await createIncidentContext();
  phone.location.access = 'denied';
  await renderApp(phone, incidentUrl);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await pressControl('Responding');

  expect(screen.getByText('Location not shared')).toHaveProp(
    'maxFontSizeMultiplier',
    screen.getByText('On Scene').props.maxFontSizeMultiplier,
  );
});

test('with two columns on Home, the banner is outside the row of cards', async () => {
  const { phone } = await createIncidentContext();
  phone.location.access = 'denied';
  await renderApp(phone);
  await pressControl('Responding');
  const cardRow = screen
    .UNSAFE_getByType(LiveIncidents)
    .findByProps({ className: 'flex-row flex-wrap gap-3' });

  fireEvent(cardRow, 'layout', { nativeEvent: { layout: { width: 728 } } });

  expect(screen.getByText('Location not shared')).toBeVisible();
  expect(within(cardRow).queryByText('Location not shared')).toBeNull();
});
