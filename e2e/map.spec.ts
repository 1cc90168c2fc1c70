import { openIncident } from '@test/records';

import { fetchIncidentsInProgress } from '@/api/incidents';

import { getButton, getField, pressSheetButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a tap on the map places the pin of a new incident', async ({ openApp, admin }) => {
  await openIncident(admin, { lat: 44.5236, lng: -89.5746 });
  const page = await openApp(admin);
  await getButton(page, 'New incident').click();
  await page.getByRole('radio', { name: 'Rescue' }).click();
  await getField(page, 'Address').fill('Mile 12, County Road 4');

  await getButton(page, 'Pick on map').click();
  await page.getByRole('dialog').getByRole('region', { name: 'Map' }).click();
  await pressSheetButton(page, 'Place the pin', 'Done');
  await getButton(page, 'Open incident').click();

  await expect(getButton(page, 'Incident at Mile 12, County Road 4')).toBeVisible();
  const [incident] = await fetchIncidentsInProgress(admin.client);
  expect(incident).toMatchObject({
    lat: expect.closeTo(44.5236, 3),
    lng: expect.closeTo(-89.5746, 3),
  });
});
