import { createMember } from '@dev/api-users';
import { openIncident } from '@test/records';

import { fetchNotificationPreferences } from '@/api/alerts';

import { getButton, getField } from './support/actions';
import { expect, test } from './support/fixtures';

test('opening a new incident from its banner keeps the form underneath', async ({
  openApp,
  admin,
}) => {
  await openIncident(admin, { type: 'ems', address: '7 Pond Street' });
  const page = await openApp(await createMember(admin, 'dispatcher'));
  // Only an incident that is missing from the first loaded list raises an alert.
  await getButton(page, 'Responding').waitFor();
  await getButton(page, 'New incident').click();
  await getField(page, 'Address').fill('72 Orchard Lane');

  const { number } = await openIncident(admin);
  await getButton(page, /^New call · Fire/).click();
  await page.getByRole('heading', { name: number }).waitFor();
  await getButton(page, 'Back').click();

  await expect(getField(page, 'Address')).toHaveValue('72 Orchard Lane');
});

test('a member opts in to an email for each new incident', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('switch', { name: /Email me new calls/ }).click();

  await expect
    .poll(() => fetchNotificationPreferences(admin.client))
    .toEqual({ emailOnNewIncident: true });
});
