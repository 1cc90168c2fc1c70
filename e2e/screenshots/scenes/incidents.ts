import { chooseMenuAction, getButton, getField } from '../../support/actions';
import { findIncident } from '../harness/demo-records';
import { overrideValues } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';

export const screens: ScreenDeclaration[] = [
  {
    route: '/incidents/[id]',
    getParams: findIncident({ status: 'active' }),
    states: ['long', 'loading', 'error', 'offline', 'not-found', 'menu'],
    scenes: {
      open: { user: 'responder', getParams: findIncident({ status: 'open' }) },
      reported: { getParams: findIncident({ reportStatus: 'approved' }) },
      responders: { act: (page) => page.getByRole('tab', { name: 'Responders' }).click() },
      apparatus: { act: (page) => page.getByRole('tab', { name: 'Apparatus' }).click() },
      'pending-status': { writes: 'aborted', act: (page) => getButton(page, 'Responding').click() },
      'failed-status': { writes: 'rejected', act: (page) => getButton(page, 'Responding').click() },
      voided: {
        getParams: findIncident({ status: 'closed', reportStatus: 'none' }),
        reviveResponse: overrideValues({ voidedAt: new Date().toISOString() }),
      },
      'location-not-shared': { reviveResponse: overrideValues({ ownState: 'responding' }) },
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
