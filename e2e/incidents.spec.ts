import { createAdmin, createMember } from '@dev/api-users';
import type { Page } from '@playwright/test';
import { openIncident, setStatus } from '@test/records';

import { closeIncident, fetchIncidentsInProgress } from '@/api/incidents';

import {
  chooseMenuAction,
  getButton,
  getField,
  getText,
  pickDate,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function fillNewIncident(page: Page) {
  await getText(page, 'No incidents yet').waitFor();
  await getButton(page, 'New incident').click();
  await page.getByRole('radio', { name: 'Fire' }).click();
  await getField(page, 'Address').fill('418 Alder Street');
}

test('acceptance check 2: open an incident', async ({ openApp, admin }) => {
  const page = await openApp(await createMember(admin, 'dispatcher'));

  await fillNewIncident(page);
  await getButton(page, 'Open incident').click();
  await page.getByRole('heading', { name: /^\d{4}-0001$/ }).waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('radio', { name: /, 1 incident$/, checked: true })).toHaveText(
    /Open0$/,
  );
  await expect(
    getButton(page, /^418 Alder Street .* Fire · \d{4}-0001 Open 0 responders$/),
  ).toBeVisible();
});

test('acceptance check 5: clear', async ({ openApp, admin }) => {
  await openIncident(admin);
  const page = await openApp(await createMember(admin, 'responder'));
  await getButton(page, 'Responding').click();
  await getButton(page, /418 Alder Street/)
    .first()
    .click();
  await page.getByRole('tab', { name: 'Timeline' }).waitFor();
  await getButton(page, 'On Scene').click();
  await expect(getText(page, '1 now · 1 total responded')).toBeVisible();

  await getButton(page, 'Cleared').click();

  await expect(getText(page, 'Waiting to send')).toHaveCount(0);
  await expect(getText(page, '0 now · 1 total responded')).toBeVisible();
  await expect(page.getByRole('tabpanel')).toHaveText(/Cleared.*On Scene.*Responding/);
  // The screen shows a queued status change before the server has stored it.
  await expect
    .poll(() => fetchIncidentsInProgress(admin.client))
    .toMatchObject([{ responderCount: 0, totalResponded: 1 }]);
});

test('a status change reaches another phone by polling', async ({ openApp, admin }) => {
  const { id } = await openIncident(admin);
  const page = await openApp(admin, { path: `/incidents/${id}` });
  await getText(page, 'Nobody has responded yet').waitFor();

  await setStatus(
    await createMember(admin, 'responder', { name: 'Maya Okafor' }),
    id,
    'responding',
  );

  await expect(page.getByRole('tabpanel')).toHaveText(/Maya Okafor.*Responding/);
});

test('a dispatcher enters the status of a member who reports by radio', async ({
  openApp,
  admin,
}) => {
  await createMember(admin, 'responder', { name: 'Jo Lindqvist' });
  const { id } = await openIncident(admin);
  const page = await openApp(await createMember(admin, 'dispatcher', { name: 'Sam Novak' }), {
    path: `/incidents/${id}`,
  });

  await getButton(page, "Set a member's status").click();
  await page.getByRole('radio', { name: /Jo Lindqvist/ }).click();
  await pressSheetButton(page, 'Jo Lindqvist', 'On Scene');

  await expect(getText(page, 'Entered by Sam Novak')).toBeVisible();
  await expect
    .poll(() => fetchIncidentsInProgress(admin.client))
    .toMatchObject([{ onSceneCount: 1 }]);
});

test('closing with a responder on scene force-clears them after confirmation', async ({
  openApp,
  admin,
}) => {
  const { id } = await openIncident(admin);
  await setStatus(await createMember(admin, 'responder'), id, 'on_scene');
  const page = await openApp(admin, { path: `/incidents/${id}` });

  await chooseMenuAction(page, 'Close incident');
  await pressSheetButton(page, /^Close/, 'Force-clear and close');

  await expect(getText(page, 'Closed')).toBeVisible();
  await expect(getText(page, 'Force-cleared by Test Admin')).toBeVisible();
});

test('a reopened incident accepts status changes again', async ({ openApp, admin }) => {
  const { id } = await closeIncident(admin.client, (await openIncident(admin)).id, false);
  const page = await openApp(admin, { path: `/incidents/${id}` });

  await chooseMenuAction(page, 'Reopen incident');
  await pressSheetButton(page, /^Reopen/, 'Reopen incident');

  await expect(getButton(page, 'Responding')).toBeEnabled();
});

test('a voided incident is removed from Home', async ({ openApp, admin }) => {
  await openIncident(admin);
  const page = await openApp(admin);
  await getButton(page, /418 Alder Street/)
    .first()
    .click();

  await chooseMenuAction(page, 'Void incident');
  await pressSheetButton(page, /^Void/, 'Void incident');
  await getButton(page, 'Back').click();

  await expect(getText(page, 'No incidents yet')).toBeVisible();
});

test('a backdated incident is numbered in its own year and closes at once', async ({
  openApp,
  admin,
}) => {
  const page = await openApp(admin);
  await fillNewIncident(page);

  await pickDate(page, 'Opened', '2025-12-31T23:58');
  await page.getByRole('switch', { name: /This call is over/ }).click();
  await getButton(page, 'Open incident').click();

  await expect(page.getByRole('heading', { name: '2025-0001' })).toBeVisible();
  await expect(getText(page, 'Opened Dec 31, 2025, 23:58')).toBeVisible();
  await expect(getText(page, 'Closed')).toBeVisible();
});

test('leaving a filled form asks before it discards the input', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await fillNewIncident(page);

  await getButton(page, 'Back').click();
  await pressSheetButton(page, 'Discard your changes?', 'Keep editing');
  await expect(getField(page, 'Address')).toHaveValue('418 Alder Street');

  await getButton(page, 'Back').click();
  await pressSheetButton(page, 'Discard your changes?', 'Discard');
  await expect(getText(page, 'No incidents yet')).toBeVisible();
});

test('a link to an incident of another department shows Not found', async ({
  openApp,
  server,
  admin,
}) => {
  const { id } = await openIncident(await createAdmin(server));
  const page = await openApp(admin, { path: `/incidents/${id}` });

  await expect(getText(page, 'Not found')).toBeVisible();
});
