import type { ApiClient } from '@/api/client';
import { fetchTrainingHours, fetchTrainingSessions } from '@/api/training';

import { chooseMenuAction, getButton } from '../../support/actions';
import { enlargeValue, overrideValues } from '../harness/revivers';
import type { ScreenDeclaration } from '../harness/scene';

const CERTIFICATIONS_TAB = { getParams: async () => ({ tab: 'certifications' }) };
const HOURS_TAB = { getParams: async () => ({ tab: 'hours' }) };

function findSession(search: string) {
  return async (client: ApiClient) => ({
    id: (await fetchTrainingSessions(client, { search })).items[0]!.id,
  });
}

async function findTrainee(client: ApiClient) {
  return { id: (await fetchTrainingHours(client, { search: 'Ren Tanaka' })).items[0]!.memberId };
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/training',
    maxHeight: 0,
    states: ['long', 'loading', 'error', 'offline', 'empty', 'no-results'],
    scenes: {
      certifications: CERTIFICATIONS_TAB,
      'certifications-long': { ...CERTIFICATIONS_TAB, reviveResponse: enlargeValue },
      'certifications-empty': { ...CERTIFICATIONS_TAB, user: 'new_admin' },
      'certifications-own': { ...CERTIFICATIONS_TAB, user: 'responder' },
      hours: HOURS_TAB,
      'hours-long': { ...HOURS_TAB, reviveResponse: enlargeValue },
    },
  },
  {
    route: '/training/[id]',
    getParams: findSession('Ice rescue'),
    states: ['long', 'not-found'],
    scenes: {
      planned: {
        getParams: findSession('SCBA confidence'),
        reviveResponse: overrideValues({ attendees: [] }),
      },
      'confirm-delete': { act: (page) => chooseMenuAction(page, 'Delete session') },
      deleting: {
        async act(page) {
          await chooseMenuAction(page, 'Delete session');
          const sheet = page.getByRole('dialog', { name: 'Delete this session?' });
          await getButton(sheet, 'Delete session').click();
          // A retried click scrolls the sheet's `overflow: hidden` container, which a user cannot.
          await sheet.evaluate((dialog) => {
            for (let node = dialog.parentElement; node; node = node.parentElement) {
              node.scrollTop = 0;
            }
          });
        },
      },
    },
  },
  {
    route: '/training/new',
    user: 'training_officer',
    form: { submitLabel: 'Save session' },
    states: ['invalid', 'no-permission'],
    scenes: { attendees: { act: (page) => getButton(page, 'Add').click() } },
  },
  { route: '/training/[id]/edit', getParams: findSession('Ice rescue'), states: ['long'] },
  {
    route: '/training/members/[id]',
    getParams: findTrainee,
    states: ['loading', 'no-permission'],
    scenes: {
      empty: { getParams: async (client) => ({ ...(await findTrainee(client)), year: 2021 }) },
    },
  },
  { route: '/training/targets' },
];
