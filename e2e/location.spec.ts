import { createMember } from '@dev/api-users';
import { openIncident } from '@test/records';

import { fetchIncident } from '@/api/incidents';

import { getButton, getText } from './support/actions';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/navigation';

const COORDINATES = { lat: 44.5236, lng: -89.5746 };
const LOCATION_GRANTED = {
  permissions: ['geolocation'],
  geolocation: { latitude: 44.5381, longitude: -89.5746 },
};

test('acceptance check 3: respond with location', async ({ openApp, admin }) => {
  const dispatcher = await createMember(admin, 'dispatcher');
  const responder = await createMember(admin, 'responder', { name: 'Jo Lindqvist' });
  await openIncident(dispatcher, COORDINATES);
  const responderPage = await openApp(responder, LOCATION_GRANTED);
  const dispatcherPage = await openApp(dispatcher);
  await dispatcherPage.getByRole('tab', { name: 'Map' }).click();
  await getButton(dispatcherPage, 'Incident at 418 Alder Street').click();
  await getText(dispatcherPage, 'Nobody has responded yet').waitFor();

  await getButton(responderPage, 'Responding').click();

  const pin = dispatcherPage.getByRole('img', { name: /^Jo Lindqvist, updated \d+ s ago$/ });
  await expect(pin).toBeInViewport({ timeout: 20_000 });
  await expect(getText(dispatcherPage, '1.0 mi away')).toBeVisible();
  const card = getButton(responderPage, /418 Alder Street/).first();
  await expect(card).toContainText('Active');
  await expect(card.getByRole('img', { name: '1 responder' })).toBeVisible();
});

test('acceptance check 4: On Scene stops sharing', async ({ openApp, admin }) => {
  const responder = await createMember(admin, 'responder', { name: 'Jo Lindqvist' });
  const { id } = await openIncident(admin, COORDINATES);
  let page = await openApp(responder, LOCATION_GRANTED);
  // The clock controls only the timers of an app that starts after it is installed.
  await page.clock.install();
  page = await restartApp(page, `/incidents/${id}`);
  await getButton(page, 'Responding').click();
  await getText(page, 'Sharing your location with dispatch').waitFor();
  const dispatcherPage = await openApp(admin, { path: `/incidents/${id}/map` });
  const pin = dispatcherPage.getByRole('img', { name: /^Jo Lindqvist/ });
  await pin.waitFor();

  await getButton(page, 'On Scene').click();
  await expect(getText(page, 'Sharing your location with dispatch')).toBeHidden();
  let pingCount = 0;
  page.on('request', (request) => (pingCount += Number(request.url().endsWith('/pings'))));
  await page.context().setGeolocation({ latitude: COORDINATES.lat, longitude: COORDINATES.lng });

  await expect(dispatcherPage.getByRole('group', { name: '1 On Scene' })).toBeVisible();
  await expect(pin).toBeHidden();
  await page.clock.runFor(30_000);
  await expect(getText(page, '1 now')).toBeVisible();
  expect(pingCount).toBe(0);
});

test('acceptance check 6: location denied', async ({ openApp, admin }) => {
  const { id } = await openIncident(admin);
  const page = await openApp(await createMember(admin, 'responder'), {
    path: `/incidents/${id}`,
    permissions: [],
  });

  await getButton(page, 'Responding').click();

  await expect(getText(page, 'Location not shared')).toBeInViewport();
  await expect.poll(async () => (await fetchIncident(admin.client, id)).responderCount).toBe(1);
  const dispatcherPage = await openApp(admin, { path: `/incidents/${id}/map` });
  await expect(getButton(dispatcherPage, /^Test responder/)).toContainText('No location');
});
