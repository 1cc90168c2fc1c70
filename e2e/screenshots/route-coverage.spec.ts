import { expect, test } from '@playwright/test';

import { listRoutes } from '../support/routes';
import { listScenes } from './harness/catalog';

test('the screenshot scenes cover exactly the routes of src/app', () => {
  const sceneRoutes = new Set(listScenes().map(({ route }) => route));

  expect([...sceneRoutes].sort()).toEqual(listRoutes('src/app').sort());
});
