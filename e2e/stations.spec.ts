import { getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';

test('a first station adds the incident field and the Home filter', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await getText(page, 'No incidents yet').waitFor();
  await expect(getButton(page, 'Station')).toBeHidden();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Stations/).click();
  await getButton(page, 'Add station').click();
  await getField(page, 'Station name').fill('North');
  await getButton(page, 'Save').click();
  await getText(page, 'No members').waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(page, 'Station')).toBeVisible();

  await getButton(page, 'New incident').click();
  await page.getByRole('radio', { name: 'Fire' }).click();
  await getField(page, 'Address').fill('15 Mill Road');
  await getButton(page, /^Station,/).click();
  await page.getByRole('radio', { name: 'North' }).click();
  await getButton(page, 'Open incident').click();

  await page.getByRole('tab', { name: 'Timeline' }).waitFor();
  await expect(getText(page, 'North')).toBeVisible();
});
