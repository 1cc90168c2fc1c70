import type { Page } from '@playwright/test';

import { fetchIncidents } from '@/api/incidents';
import { fetchInvites } from '@/api/invites';

import { getButton, getText, openDepartmentRow, pressSheetButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { chooseCsvFile, openNextStep } from './support/imports';
import { readSharedFile } from './support/media';

/** Every valid date reads as month-first and as day-first. Row 4 is dated 30 February. */
const INCIDENTS_CSV = `Incident Number;Date;Time;Type;Where it was
25-001;03/04/2025;14:32;Structure fire;15 Mill Road
25-002;05/06/2025;23:30;Code 7;230 Birch Way
25-003;30/02/2025;08:10;Medical;9 Quarry Road
`;

const MEMBERS_CSV = `Name,Email
Edith Kowalczyk,edith@example.org
Lena Vasquez,
`;

async function uploadFile(page: Page, entityLabel: RegExp, content: string) {
  await openDepartmentRow(page, /^Import & Export/);
  await getButton(page, /^Import a spreadsheet/).click();
  await page.getByRole('radio', { name: entityLabel }).click();
  await chooseCsvFile(page, 'Old records.csv', content);
  await openNextStep(page, 'Match the columns');
}

async function selectOption(page: Page, rowName: RegExp, optionName: RegExp) {
  await getButton(page, rowName).click();
  await page.getByRole('radio', { name: optionName }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('a file with ambiguous dates and an invalid row is imported and undone', async ({
  openApp,
  admin,
}) => {
  const listIncidents = async () => (await fetchIncidents(admin.client, {})).items;
  const page = await openApp(admin);
  await uploadFile(page, /^Incidents/, INCIDENTS_CSV);
  await selectOption(page, /^Address/, /^Where it was/);

  await openNextStep(page, 'Month or day first?');
  await expect(page.getByRole('radio', { name: /^Month first/ })).toBeChecked();
  await page.getByRole('radio', { name: /^Day first/ }).click();

  await openNextStep(page, 'Match the call types');
  await selectOption(page, /^Code 7/, /^Rescue/);

  await openNextStep(page, 'Check and import');
  await expect(getText(page, 'Row 4 · Date')).toBeVisible();
  await expect(getText(page, 'Apr 3, 2025, 14:32').first()).toBeVisible();
  expect(await listIncidents()).toEqual([]);

  await getButton(page, 'Import 2 incidents').click();
  await expect(getText(page, 'Import complete')).toBeVisible();
  expect(await listIncidents()).toMatchObject([
    { externalNumber: '25-002', type: 'rescue', address: '230 Birch Way' },
    { number: '2025-0001', type: 'fire', openedAt: '2025-04-03T19:32:00Z' },
  ]);
  expect(await readSharedFile(page, () => getButton(page, /^1 row rejected/).click())).toContain(
    '30/02/2025',
  );

  await getButton(page, 'Done').click();
  await getButton(page, /^Old records\.csv/).click();
  await getButton(page, 'Undo import').click();
  await pressSheetButton(page, 'Undo this import?', 'Undo import');
  await expect(getText(page, 'Import undone')).toBeVisible();
  expect(await listIncidents()).toEqual([]);
});

test('one action invites the imported members who have an email', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await uploadFile(page, /^Members/, MEMBERS_CSV);
  await openNextStep(page, 'Check and import');
  await getButton(page, 'Import 2 members').click();

  await getButton(page, 'Invite imported members').click();
  await pressSheetButton(page, 'Invite imported members?', 'Send invites');

  await expect(getText(page, '1 invite sent')).toBeVisible();
  expect(await fetchInvites(admin.client)).toMatchObject([{ email: 'edith@example.org' }]);
});
