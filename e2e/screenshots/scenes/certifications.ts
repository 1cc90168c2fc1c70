import { fetchCertifications } from '@/api/certifications';
import type { ApiClient } from '@/api/client';

import { chooseMenuAction, getButton } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

/** The demo's only certification with a photo is also its only renewal. */
async function findRenewal(client: ApiClient) {
  const { items } = await fetchCertifications(client, {});
  return { id: items.find(({ photoKey }) => photoKey !== null)!.id };
}

async function findExpiredCertification(client: ApiClient) {
  return { id: (await fetchCertifications(client, { expiry: 'expired' })).items[0]!.id };
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/certifications/[id]',
    getParams: findRenewal,
    states: ['long', 'not-found'],
    scenes: {
      expired: { getParams: findExpiredCertification },
      superseded: { act: (page) => getButton(page, /Renewed/).click() },
      'confirm-delete': { act: (page) => chooseMenuAction(page, 'Delete certification') },
    },
  },
  {
    route: '/certifications/new',
    form: { submitLabel: 'Save certification' },
    states: ['invalid'],
  },
  { route: '/certifications/[id]/edit', getParams: findRenewal },
  { route: '/certifications/[id]/renew', getParams: findExpiredCertification },
];
