import { expect, type Page } from '@playwright/test';

import { navigateToPath } from '../../support/navigation';
import { getLogin } from './logins';
import { interceptRequests } from './network';
import type { Scene } from './scene';
import { waitForStableDom } from './stable-dom';
import { buildStoredValues } from './stored-values';

const IDLE_FRAME_COUNT = 12;

async function buildScenePath({ route, getParams }: Scene): Promise<string> {
  const params = (await getParams?.((await getLogin('admin')).client)) ?? {};
  const query = new URLSearchParams();
  let path = route;
  for (const [name, value] of Object.entries(params)) {
    if (route.includes(`[${name}]`)) path = path.replace(`[${name}]`, String(value));
    else query.set(name, String(value));
  }
  if (path.includes('[')) throw new Error(`getParams leaves a segment of ${path} unfilled`);
  return query.size > 0 ? `${path}?${query}` : path;
}

/** Unloads the previous scene, resets the context, and stores only `storedValues`. */
async function resetPage(page: Page, storedValues: Map<string, string>) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.context().grantPermissions(['geolocation']);
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...storedValues],
  );
}

/** Starts the app at the scene's route, runs its action, and resolves once the screen is idle. */
export async function openScene(page: Page, scene: Scene) {
  await resetPage(page, await buildStoredValues(scene.user ?? 'admin'));
  const countActiveRequests = await interceptRequests(page, scene);

  async function waitUntilIdle() {
    do await waitForStableDom(page, IDLE_FRAME_COUNT);
    while (countActiveRequests() > 0);
  }

  async function waitForScreen(path: string) {
    await page.getByRole('heading').first().waitFor();
    await waitUntilIdle();
    // A revived response can replace the navigator, as the account's setup steps do.
    if (scene.reviveResponse) return;
    expect(new URL(page.url()).pathname, 'the route must not redirect').toBe(path.split('?')[0]);
  }

  await scene.prepare?.(page);
  const scenePath = await buildScenePath(scene);
  await page.goto(scenePath);
  await waitForScreen(scenePath);
  if (scene.act) {
    await scene.act(page);
    await waitUntilIdle();
  }

  return {
    async navigateToRoute(next: Scene) {
      const nextPath = await buildScenePath(next);
      await navigateToPath(page, nextPath);
      await waitForScreen(nextPath);
    },
  };
}
