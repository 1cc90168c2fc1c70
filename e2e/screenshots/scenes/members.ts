import type { ApiClient } from '@/api/client';
import { fetchRoster } from '@/api/members';

import { chooseMenuAction, getButton, getField } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

function findMember(name: string) {
  return async (client: ApiClient) => ({
    id: (await fetchRoster(client)).find((member) => member.name === name)!.id,
  });
}

export const screens: ScreenDeclaration[] = [
  {
    route: '/members',
    maxHeight: 0,
    states: ['long', 'loading', 'error', 'offline', 'empty', 'no-results'],
    scenes: {
      add: { act: (page) => getButton(page, 'Add member').click() },
      'role-filter': { act: (page) => getButton(page, 'Role').click() },
    },
  },
  {
    route: '/members/[id]',
    getParams: findMember('Jo Lindqvist'),
    states: ['long', 'loading', 'not-found'],
    scenes: {
      colleague: { user: 'dispatcher' },
      'no-account': { getParams: findMember('Walt Hendricks') },
      deactivated: {
        getParams: findMember('Gus Pellerin'),
        act: (page) => chooseMenuAction(page, 'Reactivate'),
      },
      'confirm-deactivate': { act: (page) => chooseMenuAction(page, 'Deactivate') },
    },
  },
  {
    route: '/members/new',
    form: {
      submitLabel: 'Add member',
      fill: (page) => getField(page, 'Full name').fill('Ida Berg'),
    },
    states: ['invalid', 'saving', 'save-failed', 'unsaved', 'no-permission'],
  },
  { route: '/members/[id]/edit', getParams: findMember('Jo Lindqvist'), states: ['long'] },
  { route: '/members/[id]/invite', getParams: findMember('Walt Hendricks') },
  {
    route: '/members/[id]/responses',
    maxHeight: 0,
    getParams: findMember('Jo Lindqvist'),
    states: ['long'],
    scenes: { empty: { getParams: findMember('Walt Hendricks') } },
  },
];
