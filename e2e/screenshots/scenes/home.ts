import type { Page } from '@playwright/test';

import { getButton } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

const pressResponding = (page: Page) => getButton(page, 'Responding').first().click();
const openDrawer = (page: Page) => getButton(page, 'Menu').click();

/** Empties the first list of incidents in progress, so that the next poll finds them new. */
function hideFirstIncidents(page: Page) {
  return page.route(
    (url) => url.searchParams.get('status') === 'open,active',
    (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
    { times: 1 },
  );
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/',
    states: ['long', 'loading', 'error', 'uncached', 'empty'],
    scenes: {
      offline: {
        async act(page) {
          // The calendar and the stations load only after the incidents in progress.
          await getButton(page, /^Station/).waitFor();
          await page.getByText('Reported').first().waitFor();
          await page.context().setOffline(true);
        },
      },
      week: { user: 'responder', act: (page) => page.getByRole('radio', { name: 'Week' }).click() },
      'pending-status': { user: 'responder', writes: 'aborted', act: pressResponding },
      'failed-status': { user: 'responder', writes: 'rejected', act: pressResponding },
      'confirm-clear': {
        user: 'responder',
        async act(page) {
          await pressResponding(page);
          await pressResponding(page);
        },
      },
      alert: {
        prepare: hideFirstIncidents,
        act: (page) => getButton(page, 'Dismiss alert').waitFor(),
      },
      drawer: { act: openDrawer },
      'drawer-responding': {
        writes: 'aborted',
        async act(page) {
          await pressResponding(page);
          await openDrawer(page);
        },
      },
    },
  },
  { route: '/+not-found' },
];
