import type { ScreenDeclaration } from '../harness/scene';

export const screens: ScreenDeclaration[] = [
  {
    route: '/department',
    states: ['long', 'loading', 'error', 'offline', 'empty'],
    scenes: { responder: { user: 'responder' } },
  },
];
