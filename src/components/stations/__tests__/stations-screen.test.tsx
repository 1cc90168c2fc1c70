import { buildStation } from '@test/builders';
import { buildPage } from '@test/fake-server/responses';
import { advanceTime, createTestDepartment, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';

test('the open list shows a station that another admin adds', async () => {
  const { server, admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/stations');
  await screen.findByText('No stations');

  server.router.addRoute('get', '/stations', () => buildPage([buildStation('North')]));
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('North')).toBeVisible();
});
