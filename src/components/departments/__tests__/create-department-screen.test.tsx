import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fetchMemberships } from '@/api/departments';

async function fillNewDepartment() {
  const { server, admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/departments');
  await pressControl('Create department');
  await fillField('Department name', 'Oak Hill Fire');
  await pressControl(/^Time zone,/);
  await fillField('Search', 'Chicago');
  await pressControl(/Chicago/, 'radio');
  return { server, admin };
}

test('a created department opens with no screen to go back to', async () => {
  await fillNewDepartment();

  await pressControl('Create department');

  expect(await screen.findByRole('heading', { name: 'Oak Hill Fire' })).toBeVisible();
  expect(router.canGoBack()).toBe(false);
});

test('creating again after a lost response gives one department with the latest input', async () => {
  const { server, admin } = await fillNewDepartment();
  server.loseNextResponse('post', /^\/departments$/);
  await pressControl('Create department');

  await fillField('Department name', 'Elm Hill Fire');
  await pressControl('Create department');

  const [, ...added] = await fetchMemberships(admin.client);
  expect(added).toMatchObject([{ department: { name: 'Elm Hill Fire' } }]);
});
