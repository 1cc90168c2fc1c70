import { seedDemoDepartment } from '@dev/seed';
import { expect } from '@playwright/test';

import { MINUTE_MS } from '@/lib/instants';

import { findLayoutFaults, findViolations, WCAG_RULES } from './harness/accessibility';
import { listScenes } from './harness/catalog';
import { test } from './harness/fixtures';
import { openScene } from './harness/open-scene';

// `npm run screenshots` runs the same checks on every state, in both themes and at every width.
test('every screen passes the accessibility check', async ({ scenePage: page }) => {
  test.setTimeout(15 * MINUTE_MS);
  await seedDemoDepartment(process.env.E2E_SERVER_URL!, new URL(process.env.E2E_DATABASE_URL!), {
    hasHistory: false,
  });
  await page.setViewportSize({ width: 320, height: 1000 });
  const scenes = listScenes().filter(({ id }) => id.endsWith('/content'));

  for (const user of new Set(scenes.map((scene) => scene.user))) {
    const userScenes = scenes.filter((scene) => scene.user === user);
    const app = await openScene(page, { ...userScenes[0]!, act: undefined });

    for (const [index, scene] of userScenes.entries()) {
      await page.emulateMedia({ colorScheme: index < userScenes.length / 2 ? 'light' : 'dark' });
      await test.step(scene.route, () => app.navigateToRoute(scene));
      const faults = [
        ...(await findLayoutFaults(page)),
        ...(await findViolations(page, WCAG_RULES)),
      ];
      expect.soft(faults, scene.route).toEqual([]);
    }
  }
});
