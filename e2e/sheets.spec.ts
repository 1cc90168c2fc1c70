import { getButton } from './support/actions';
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
