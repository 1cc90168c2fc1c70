import type { BrowserContext, Page } from '@playwright/test';

export async function openPage(context: BrowserContext, url: string) {
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

/**
 * Closes the app, and starts it at `path` in a new page of the same phone. Loading a URL in the old
 * page would race with the app's own `history.back()`, which aborts a navigation in progress.
 */
export async function restartApp(page: Page, path = '/') {
  await page.close();
  return openPage(page.context(), path);
}

/** Moves the running app to `path`, which costs far less than a restart. */
export function navigateToPath(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
