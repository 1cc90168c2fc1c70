import { createTestDepartment, fillField, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

test('a created department opens with no screen to go back to', async () => {
  const { admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/departments');
  await pressControl('Create department');
  await fillField('Department name', 'Oak Hill Fire');
  await pressControl(/^Time zone,/);
  await fillField('Search', 'Chicago');
  await pressControl(/Chicago/, 'radio');

  await pressControl('Create department');

  expect(await screen.findByRole('heading', { name: 'Oak Hill Fire' })).toBeVisible();
  expect(router.canGoBack()).toBe(false);
});
