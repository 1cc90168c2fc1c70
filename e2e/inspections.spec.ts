import { createMember } from '@dev/api-users';
import { addOccupancy, VIOLATIONS } from '@test/occupancy-records';

import { fetchInspections } from '@/api/inspections';

import {
  chooseMenuAction,
  getButton,
  getField,
  getText,
  openDepartmentRow,
  pickDate,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { choosePhotos, readSharedFile } from './support/media';

test('a Fail recorded offline is listed as overdue, printed and closed by its follow-up', async ({
  openApp,
  admin,
}) => {
  const { id: occupancyId } = await addOccupancy(admin);
  const listInspections = async () => (await fetchInspections(admin.client, { occupancyId })).items;
  const page = await openApp(await createMember(admin, 'responder'));
  await openDepartmentRow(page, /^Inspections & Pre-plans/);
  await getText(page, '418 Alder Street').waitFor();

  await page.context().setOffline(true);
  await getButton(page, /^418 Alder Street/).click();
  await page.getByRole('tab', { name: 'Inspections' }).click();
  await getButton(page, 'New inspection').click();
  await pickDate(page, 'Date', '2099-01-01');
  await page.getByRole('radio', { name: 'Fail' }).click();
  await getButton(page, 'Save inspection').click();
  await expect(getText(page, "An inspection can't be dated in the future.")).toBeInViewport();
  await expect(getText(page, 'List at least one violation for a Fail.')).toBeVisible();

  await pickDate(page, 'Date', '2026-03-02');
  await getField(page, 'Violations').fill(VIOLATIONS);
  await page.getByRole('radio', { name: '14 days' }).click();
  await choosePhotos(page);
  await getButton(page, 'View photo 1').waitFor();
  await getButton(page, 'Save inspection').click();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getText(page, 'Waiting to send')).toHaveCount(0);

  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Follow-up due 1' })).toBeVisible();
  await page.getByRole('tab', { name: 'Follow-ups' }).click();
  await getButton(page, /Overdue since Mar 16/).click();
  expect(await readSharedFile(page, () => getButton(page, 'Print notice').click())).toContain(
    VIOLATIONS,
  );

  await getButton(page, 'Start follow-up').click();
  await expect(getField(page, 'Violations')).toHaveValue(VIOLATIONS);
  await page.getByRole('radio', { name: 'Pass' }).click();
  await getButton(page, 'Save inspection').click();
  await expect(getButton(page, /^Follow-up inspection.*Pass/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'No open follow-ups')).toBeVisible();
  await expect.poll(listInspections).toMatchObject([
    { result: 'pass', violations: '', followUpDate: null },
    { result: 'fail', followUpStatus: 'closed', photoKeys: [expect.any(String)] },
  ]);
});

test('a removed occupancy is listed only under Removed, and can be restored', async ({
  openApp,
  admin,
}) => {
  await addOccupancy(admin);
  const page = await openApp(admin, { path: '/occupancies' });
  await getButton(page, /^418 Alder Street/).click();

  await chooseMenuAction(page, 'Remove occupancy');
  await pressSheetButton(page, 'Remove Alder Hardware?', 'Remove occupancy');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No occupancies yet')).toBeVisible();

  await page.getByRole('radio', { name: 'Removed' }).click();
  await getButton(page, /^418 Alder Street/).click();
  await chooseMenuAction(page, 'Restore occupancy');
  await pressSheetButton(page, 'Restore Alder Hardware?', 'Restore occupancy');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
});
