import { createMember } from '@dev/api-users';
import type { Page } from '@playwright/test';

import type { Role } from '@/api/schema';
import { ROLES } from '@/lib/department-forms';

import { getButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { listRoutes } from '../support/routes';
import { seedRecords } from '../support/seed-records';
import { type Control, type ScreenNode, TAB_SCREENS } from './screen-map';

function getControl(page: Page, control: Control) {
  return typeof control === 'object' && 'tab' in control
    ? page.getByRole('tab', { name: control.tab })
    : getButton(page, control).first();
}

async function expectRoute(page: Page, route: string) {
  const pattern = new RegExp(`^${route.replace(/\[\w+\]/g, '[\\da-f-]+')}$`);
  await expect(page).toHaveURL(({ pathname }) => pattern.test(pathname));
}

/** Opens `screen`, then each screen under it that `role` may open, and ends on `screen`. */
async function visitScreen(page: Page, role: Role, screen: ScreenNode) {
  for (const control of screen.controls) await getControl(page, control).click();
  await expectRoute(page, screen.route);
  // A list with more pages always ends in a skeleton row, below the viewport.
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
  await expect(
    page.getByRole('heading', { name: /^(No access|Not found|Something went wrong)$/ }),
  ).toHaveCount(0);

  for (const child of screen.children ?? []) {
    if (child.roles && !child.roles.includes(role)) continue;
    await test.step(child.route, () => visitScreen(page, role, child));
    await getButton(page, 'Back').click();
    await expectRoute(page, screen.route);
  }
}

function listMappedRoutes(screens: ScreenNode[] = []): string[] {
  return screens.flatMap(({ route, children }) => [route, ...listMappedRoutes(children)]);
}

for (const role of ROLES) {
  test(`${role} reaches every permitted screen from Home by presses`, async ({
    openApp,
    admin,
  }) => {
    test.slow();
    const user = await createMember(admin, role, { name: 'Jo Lindqvist' });
    await seedRecords(admin, user);
    const page = await openApp(user, { reducedMotion: 'reduce' });

    for (const screen of TAB_SCREENS) await visitScreen(page, role, screen);
  });
}

test('the screen map has every route of a department', () => {
  const routes = listRoutes('src/app/(account)/(department)');

  expect(listMappedRoutes(TAB_SCREENS)).toEqual(expect.arrayContaining(routes));
});
