import { createMember } from '@dev/api-users';
import { openIncident, setStatus } from '@test/records';
import { NARRATIVE } from '@test/report-records';

import { closeIncident, fetchIncident } from '@/api/incidents';
import { fetchReport } from '@/api/reports';

import { getButton, getField, getText, pressSheetButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/navigation';

test('acceptance check 8: offline draft', async ({ openApp, admin }) => {
  const responder = await createMember(admin, 'responder');
  const { id } = await openIncident(admin);
  const page = await openApp(responder, { path: `/incidents/${id}` });
  await getText(page, 'Nobody has responded yet').waitFor();

  await page.context().setOffline(true);
  await getButton(page, /Write report/).click();
  await getField(page, 'Narrative').fill(NARRATIVE);
  await getButton(page, 'Save draft').click();
  await expect(getButton(page, /^Offline.*waiting to send$/)).toBeVisible();
  expect((await fetchIncident(admin.client, id)).report).toBeNull();
  await page.context().setOffline(false);

  await expect(async () => {
    const { report } = await fetchIncident(admin.client, id);
    expect((await fetchReport(admin.client, report!.id)).narrative).toBe(NARRATIVE);
  }).toPass();
  const activity = await admin.client.request('get', '/activity', {
    query: { entityType: 'report' },
  });
  expect(activity.items[0]).toMatchObject({ actorId: responder.member.id, incidentId: id });
});

test('an unreachable server shows cached screens after a cold start', async ({
  openApp,
  server,
  admin,
}) => {
  const { id } = await openIncident(admin);
  await setStatus(await createMember(admin, 'responder', { name: 'Jo Lindqvist' }), id, 'on_scene');
  let page = await openApp(admin);
  await getButton(page, /418 Alder Street/)
    .first()
    .click();
  await getText(page, 'Jo Lindqvist').waitFor();

  await page.context().route(`${server.serverUrl}/**`, (route) => route.abort());
  page = await restartApp(page);
  await getButton(page, /418 Alder Street/)
    .first()
    .click();

  await expect(getText(page, 'Jo Lindqvist')).toBeVisible();
  await expect(getText(page, 'Offline')).toBeVisible();
});

test('a status rejected on replay is listed with its reason until it is discarded', async ({
  openApp,
  admin,
}) => {
  const { id, number } = await openIncident(admin);
  const page = await openApp(await createMember(admin, 'responder'));
  await getButton(page, 'Responding').waitFor();
  await page.context().setOffline(true);
  await closeIncident(admin.client, id, false);
  await getButton(page, 'Responding').click();

  await page.context().setOffline(false);
  await getButton(page, /^1 item was not sent/).click();

  await expect(getText(page, 'The incident was already closed.')).toBeVisible();
  await getButton(page, 'View').click();
  await expect(page.getByRole('heading', { name: number })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await pressSheetButton(page, 'Discard this item?', 'Discard');
  await expect(getText(page, 'Everything is sent')).toBeVisible();
});
