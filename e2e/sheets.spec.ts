import { openIncident } from '@test/records';

import { fetchIncident } from '@/api/incidents';

import { chooseMenuAction, getButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a sheet that is closed before it has started to open is unmounted', async ({
  openApp,
  admin,
}) => {
  const page = await openApp(admin);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await getButton(page, 'Sign out').evaluate(
    (signOutButton: HTMLElement) =>
      new Promise<void>((resolve) => {
        new MutationObserver((_, observer) => {
          const buttons = document.querySelectorAll<HTMLElement>('[role=dialog] [role=button]');
          if (buttons.length === 0) return;
          observer.disconnect();
          [...buttons].find(({ textContent }) => textContent === 'Cancel')!.click();
          resolve();
        }).observe(document, { subtree: true, childList: true });
        signOutButton.click();
      }),
  );

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("a double tap on a sheet's Cancel does not press the button under it", async ({
  openApp,
  admin,
}) => {
  const { id } = await openIncident(admin);
  const page = await openApp(admin, { path: `/incidents/${id}` });
  await chooseMenuAction(page, 'Close incident');

  await getButton(page, 'Cancel').dblclick();
  await getButton(page, 'Responding').click();

  await expect
    .poll(() => fetchIncident(admin.client, id))
    .toMatchObject({ ownState: 'responding' });
});
