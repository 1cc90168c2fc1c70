import type { FakeRouter } from './fake-server/router';
import { NERIS_CATALOG } from './neris-catalog';

export const NERIS_SETTINGS = {
  nerisId: 'FD00000000',
  defaultCity: 'Larch Hollow',
  defaultState: 'WI',
};

/** Serves the catalog, and stores the settings without validating them. */
export function addNerisRoutes(router: FakeRouter) {
  router.addRoute('get', '/neris/catalog', () => NERIS_CATALOG);
  router.addRoute('put', '/neris/settings', ({ body }, { department }) =>
    Object.assign(department, { neris: body }),
  );
}
