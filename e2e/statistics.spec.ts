import { type ApiMember, createMember } from '@dev/api-users';
import type { Page } from '@playwright/test';
import { openIncident } from '@test/records';

import { changeStatus, closeIncident } from '@/api/incidents';
import { createStation } from '@/api/stations';
import { SECOND_MS, toEpochMs } from '@/lib/instants';

import {
  getButton,
  getField,
  getText,
  openDepartmentRow,
  pickDate,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedFile } from './support/media';

/** Records three incidents in June 2025, and returns the responder who attended two of them. */
async function recordIncidents(admin: ApiMember) {
  const responder = await createMember(admin, 'responder', { name: 'Jo Lindqvist' });
  const station = await createStation(admin.client, { name: 'North' });
  const openedAt = '2025-06-06T22:10:00Z';

  for (const { responseSeconds, ...fields } of [
    { type: 'fire', address: '12 Oak Street', stationId: station.id, responseSeconds: 300 },
    { type: 'ems', address: '7 Pond Street', responseSeconds: 720 },
    { type: 'ems', address: '9 Elm Street', responseSeconds: null },
  ] as const) {
    const { id } = await openIncident(admin, { ...fields, openedAt });
    if (responseSeconds !== null) {
      const ageMs = Date.now() - toEpochMs(openedAt) - responseSeconds * SECOND_MS;
      await changeStatus(responder.client, id, { state: 'on_scene', ageMs });
    }
    await closeIncident(admin.client, id, true);
  }
  return responder;
}

async function openJuneStatistics(page: Page) {
  await openDepartmentRow(page, /^Statistics/);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await pickDate(page, 'From', '2025-06-01');
  await pickDate(page, 'To', '2025-06-30');
}

test('a count opens its incidents, and the filter can be removed', async ({ openApp, admin }) => {
  await recordIncidents(admin);
  const page = await openApp(admin);
  await openJuneStatistics(page);

  await getButton(page, 'Over the goal: 1 call').click();

  await expect(getButton(page, /Street/)).toHaveText([/7 Pond Street/]);
  await page.getByRole('checkbox', { name: 'Over the goal' }).click();
  await expect(getButton(page, /Street/)).toHaveCount(3);
});

test('a duration keeps 8 pt from the edge of its tile at 320 pt', async ({ openApp, admin }) => {
  await recordIncidents(admin);
  const page = await openApp(admin);
  await page.setViewportSize({ width: 320, height: 640 });
  await openJuneStatistics(page);
  // The latency of the status request can add seconds to the response time.
  const tile = page.getByRole('group', { name: /^90th[^:]*: 12 min/ });

  const tileBox = (await tile.boundingBox())!;
  const unitBox = (await tile.getByText('min', { exact: true }).boundingBox())!;

  expect(tileBox.x + tileBox.width - unitBox.x - unitBox.width).toBeGreaterThanOrEqual(8);
});

test('an edited response goal changes the result', async ({ openApp, admin }) => {
  await recordIncidents(admin);
  const page = await openApp(admin);
  await openJuneStatistics(page);
  await expect(getText(page, '50% of 2 calls; goal 80%.')).toBeVisible();

  await getButton(page, 'Edit goal').click();
  await getField(page, 'Minutes').fill('14');
  await getButton(page, 'Save changes').click();

  await expect(getText(page, '100% of 2 calls; goal 80%.')).toBeVisible();
  await expect(getText(page, 'Goal met')).toBeVisible();
});

test('the board report and the CSV file cover the selected station', async ({ openApp, admin }) => {
  await recordIncidents(admin);
  const page = await openApp(admin);
  await openJuneStatistics(page);
  await getButton(page, 'Station').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'North' }).click();

  await getButton(page, 'Print or export').click();
  const html = await readSharedFile(page, () =>
    pressSheetButton(page, 'Print or export', 'Print board report'),
  );
  await getButton(page, 'Print or export').click();
  await page.getByRole('radio', { name: 'Types' }).click();
  const csv = await readSharedFile(page, () => getButton(page, 'Export CSV').click());

  expect(html).toContain('North');
  expect(csv).toMatch(/^\uFEFF?Type,.*\r?\nFire,1,100/);
});

test("a responder sees their own attendance and no other member's", async ({ openApp, admin }) => {
  const page = await openApp(await recordIncidents(admin));
  await openJuneStatistics(page);

  const attendanceRows = getButton(page, /h training/);
  await expect(attendanceRows).toHaveText([/^Jo Lindqvist.*2 calls66\.7%/]);

  await attendanceRows.click();
  await expect(getButton(page, /Street/)).toHaveText([/7 Pond Street/, /12 Oak Street/]);
});
