import { buildStation } from '@test/builders';
import { buildPage } from '@test/fake-server/responses';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';

test('removing the selected station clears the filter of an open list', async () => {
  const { phone, server, admin } = await createTestDepartment();
  const stations = [buildStation('North')];
  server.router.addRoute('get', '/stations', () => buildPage(stations));
  await phone.signIn(admin);
  await renderApp(phone, '/members');
  await pressControl('Station');
  await pressControl('North', 'radio');
  await screen.findByText('No results');

  stations.pop();
  await advanceTime(POLL_INTERVAL_MS);

  expect(await screen.findByText(admin.member.name)).toBeVisible();
});
