import type { Page } from '@playwright/test';

import { chooseMenuAction, getButton, getField, getText } from '../../support/actions';
import { findIncident } from '../harness/demo-records';
import { selectTab } from '../harness/page-actions';
import type { ScreenDeclaration } from '../harness/scene';

const pressResponding = (page: Page) => getButton(page, 'Responding').click();

/** Granting an empty list denies every permission. */
async function denyLocation(page: Page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/incidents/[id]',
    getParams: findIncident({ status: 'active' }),
    states: ['long', 'loading', 'error', 'offline', 'not-found', 'menu'],
    scenes: {
      open: { user: 'responder', getParams: findIncident({ status: 'open' }) },
      reported: { getParams: findIncident({ reportStatus: 'approved' }) },
      responders: { act: selectTab('Responders') },
      apparatus: { act: selectTab('Apparatus') },
      'pending-status': { user: 'responder', writes: 'aborted', act: pressResponding },
      'failed-status': { user: 'responder', writes: 'rejected', act: pressResponding },
      voided: {
        getParams: findIncident({ status: 'closed', reportStatus: 'none' }),
        reviveResponse: (key, value) => (key === 'voidedAt' ? new Date().toISOString() : value),
      },
      'location-not-shared': {
        user: 'responder',
        prepare: denyLocation,
        async act(page) {
          await pressResponding(page);
          await getText(page, 'Location not shared').waitFor();
        },
      },
      'confirm-close': { act: (page) => chooseMenuAction(page, 'Close incident') },
      'confirm-void': { act: (page) => chooseMenuAction(page, 'Void incident') },
    },
  },
  {
    route: '/incidents/new',
    form: {
      submitLabel: 'Open incident',
      async fill(page) {
        await page.getByRole('radio', { name: 'Fire' }).click();
        await getField(page, 'Address').fill('418 Alder Street');
      },
    },
    states: ['invalid', 'saving', 'save-failed', 'unsaved', 'no-permission'],
    scenes: { 'pin-picker': { act: (page) => getButton(page, 'Pick on map').click() } },
  },
  {
    route: '/incidents/[id]/edit',
    getParams: findIncident({ status: 'active' }),
    states: ['long', 'not-found', 'no-permission'],
  },
];
