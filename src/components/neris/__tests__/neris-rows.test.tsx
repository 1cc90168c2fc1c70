import { NERIS_CATALOG } from '@test/neris-catalog';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

test('a double press on the settings row opens one screen', async () => {
  const { server, admin, phone } = await createTestDepartment();
  server.router.addRoute('get', '/neris/catalog', () => NERIS_CATALOG);
  await phone.signIn(admin);
  await renderApp(phone, '/settings');
  const row = await screen.findByRole('button', { name: /^NERIS/ });

  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime();
  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
