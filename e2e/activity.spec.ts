import { openIncident } from '@test/records';

import { getButton, getText, openDepartmentRow } from './support/actions';
import { expect, test } from './support/fixtures';

test('an Activity Log entry filtered by type opens its record', async ({ openApp, admin }) => {
  const { number } = await openIncident(admin);
  const page = await openApp(admin);
  await openDepartmentRow(page, /^Activity Log/);
  await getButton(page, 'Type').click();
  await page.getByRole('radio', { name: 'Incidents' }).click();
  await expect(getText(page, 'Test Admin created Test Fire')).toBeHidden();

  await getText(page, `Test Admin opened incident ${number}`).click();

  await expect(page.getByRole('heading', { name: number })).toBeVisible();
});
