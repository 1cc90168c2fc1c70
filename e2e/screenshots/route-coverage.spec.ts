import { readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { listScenes } from './harness/catalog';

function listRoutes() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !/_layout|\+native-intent/.test(filePath))
    .map((filePath) => `/${filePath.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`);
}

test('the screenshot scenes cover exactly the routes of src/app', () => {
  const sceneRoutes = new Set(listScenes().map(({ route }) => route));

  expect([...sceneRoutes].sort()).toEqual(listRoutes().sort());
});
