import { openIncident } from '@test/records';

import { closeIncident } from '@/api/incidents';
import { createStation } from '@/api/stations';

import { getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';

const FIELD_LABEL = 'Number, address or notes';

test('search finds an incident by its address, notes or either number', async ({
  openApp,
  admin,
}) => {
  const openedAt = '2025-06-01T17:00:00Z';
  await openIncident(admin, { openedAt, address: '12 Oak Street' });
  await openIncident(admin, { openedAt, address: '40 Oak Street', notes: 'Smoke in the café' });
  await openIncident(admin, { openedAt, address: '12 Elm Street', externalNumber: 'CAD-7781' });
  const page = await openApp(admin);
  await getButton(page, 'Search incidents').click();

  for (const [search, expectedAddress] of [
    ['12 oak', '12 Oak Street'],
    ['CAFE smo', '40 Oak Street'],
    ['cad-7781', '12 Elm Street'],
    ['2025-0002', '40 Oak Street'],
    ['"elm" -12 %', '12 Elm Street'],
  ] as const) {
    await getField(page, FIELD_LABEL).fill(search);
    await expect(getButton(page, /^\d+ \w+ Street/)).toHaveText([new RegExp(expectedAddress)]);
  }

  await getButton(page, /^12 Elm Street/).click();
  await page.getByRole('tab', { name: 'Timeline' }).waitFor();
  await getButton(page, 'Back').click();
  await expect(getField(page, FIELD_LABEL)).toHaveValue('"elm" -12 %');
});

test('the type, status and station filters each narrow the results', async ({ openApp, admin }) => {
  const station = await createStation(admin.client, { name: 'North' });
  await openIncident(admin, { type: 'fire' });
  await openIncident(admin, { type: 'ems' });
  for (const stationId of [null, station.id]) {
    const { id } = await openIncident(admin, { type: 'ems', stationId });
    await closeIncident(admin.client, id, false);
  }
  const page = await openApp(admin);
  await getButton(page, 'Search incidents').click();

  for (const [menu, name, expectedCount] of [
    ['Type', 'EMS', '3 incidents'],
    ['Status', 'Closed', '2 incidents'],
    ['Station', 'North', '1 incident'],
  ] as const) {
    await getButton(page, menu).click();
    await page.getByRole('dialog', { name: menu }).getByRole('radio', { name }).click();
    await expect(getText(page, expectedCount)).toBeVisible();
  }
});
