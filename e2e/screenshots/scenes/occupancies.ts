import type { Page } from '@playwright/test';

import type { ApiClient } from '@/api/client';
import { fetchOccupancies } from '@/api/occupancies';

import {
  chooseMenuAction,
  getButton,
  getField,
  getText,
  pressSheetButton,
} from '../../support/actions';
import { findIncident } from '../harness/demo-records';
import { selectTab } from '../harness/page-actions';
import { enlargeValue } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';

function findOccupancy(search: string) {
  return async (client: ApiClient) => ({
    id: (await fetchOccupancies(client, { search })).items[0]!.id,
  });
}

async function saveHazards(page: Page) {
  await getField(page, 'Hazards').fill('Acetylene cylinders in the shop.');
  await getButton(page, 'Save pre-plan').click();
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/occupancies',
    maxHeight: 0,
    states: ['long', 'loading', 'error', 'offline', 'empty', 'no-results'],
    scenes: {
      'follow-ups': { act: selectTab('Follow-ups') },
      'follow-ups-empty': { act: selectTab('Follow-ups'), user: 'new_admin' },
    },
  },
  {
    route: '/occupancies/[id]',
    getParams: findOccupancy('Alder Hardware'),
    states: ['long', 'not-found', 'menu'],
    scenes: {
      'special-hazards': { getParams: findOccupancy('Farm Supply'), user: 'responder' },
      'no-pre-plan': { getParams: findOccupancy('Grange Hall') },
      inspections: { act: selectTab('Inspections') },
      'inspections-empty': {
        act: selectTab('Inspections'),
        getParams: findOccupancy('Grange Hall'),
      },
      'pending-inspection': {
        writes: 'aborted',
        async act(page) {
          await selectTab('Inspections')(page);
          await getButton(page, 'New inspection').click();
          await page.getByRole('radio', { name: 'Pass' }).click();
          await getButton(page, 'Save inspection').click();
        },
      },
      incidents: { act: selectTab('Incidents'), getParams: findOccupancy('Farm Supply') },
      'confirm-remove': {
        reviveResponse: enlargeValue,
        act: (page) => chooseMenuAction(page, 'Remove occupancy'),
      },
    },
  },
  {
    route: '/occupancies/new',
    form: { submitLabel: 'Save' },
    states: ['invalid', 'no-permission'],
    scenes: {
      duplicate: {
        async act(page) {
          await getField(page, 'Address').fill('418 alder st.');
          await getText(page, 'This address already has an occupancy').waitFor();
        },
      },
    },
  },
  { route: '/occupancies/[id]/edit', getParams: findOccupancy('Alder Hardware') },
  {
    route: '/occupancies/[id]/pre-plan',
    getParams: findOccupancy('Alder Hardware'),
    scenes: {
      new: { getParams: findOccupancy('Grange Hall') },
      conflict: { writes: 'conflict', act: saveHazards },
      reloaded: {
        writes: 'conflict',
        async act(page) {
          await saveHazards(page);
          await pressSheetButton(page, /^Updated elsewhere/, 'Reload');
        },
      },
    },
  },
  {
    route: '/occupancies/[id]/new-inspection',
    user: 'responder',
    getParams: findOccupancy('Grange Hall'),
    scenes: {
      invalid: {
        async act(page) {
          await page.getByRole('radio', { name: 'Fail' }).click();
          await getButton(page, 'Save inspection').click();
        },
      },
    },
  },
  {
    route: '/incidents/[id]/occupancy',
    user: 'dispatcher',
    getParams: findIncident({ status: 'active' }),
    scenes: {
      'confirm-link': {
        act: (page) =>
          page
            .getByRole('radio', { name: /Farm Supply/ })
            .last()
            .click(),
      },
    },
  },
];
