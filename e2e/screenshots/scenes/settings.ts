import { getButton, getField } from '../../support/actions';
import type { ScreenDeclaration } from '../harness/scene';

export const screens: ScreenDeclaration[] = [
  {
    route: '/settings',
    states: ['long', 'loading', 'offline'],
    scenes: {
      responder: { user: 'responder' },
      'confirm-sign-out': { act: (page) => getButton(page, 'Sign out').click() },
    },
  },
  {
    route: '/settings/profile',
    form: {
      submitLabel: 'Save changes',
      fill: (page) => getField(page, 'Full name').fill('Carla Whitfield-Ames'),
    },
    states: ['long', 'offline', 'invalid', 'saving', 'save-failed', 'unsaved'],
  },
  {
    route: '/settings/department',
    form: {
      submitLabel: 'Save changes',
      fill: (page) => getField(page, 'Department name').fill('Larch Hollow Fire & Rescue'),
    },
    states: ['invalid', 'saving', 'save-failed', 'unsaved', 'no-permission'],
  },
];
