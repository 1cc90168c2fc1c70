import { buildStation } from '@test/builders';
import { buildPage } from '@test/fake-server/responses';
import { openIncident, setStatus } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/instants';

async function renderHomeFilteredToNorth() {
  const { phone, server, admin } = await createTestDepartment();
  const stations = ['North', 'South'].map(buildStation);
  const stationId = stations[1].id;
  server.router.addRoute('get', '/stations', () => buildPage(stations));
  await openIncident(admin, { address: '1 South Road', stationId });
  await openIncident(admin, { address: '2 County Road' });
  const ownIncident = await openIncident(admin, { address: '3 South Road', stationId });
  await setStatus(admin, ownIncident.id, 'on_scene');
  await phone.signIn(admin);
  await renderApp(phone);
  await pressControl('Station');
  await pressControl('North', 'radio');
  return { phone, stations };
}

test("the filter hides another station's incident, but not the member's own or one of no station", async () => {
  await renderHomeFilteredToNorth();

  expect(screen.queryByText('1 South Road')).toBeNull();
  expect(screen.getByText('2 County Road')).toBeVisible();
  expect(screen.getByText('3 South Road')).toBeVisible();
});

test('the filter persists across a restart', async () => {
  const { phone } = await renderHomeFilteredToNorth();

  await restartApp(phone);

  expect(screen.getByText('1 call elsewhere')).toBeVisible();
});

test('removing the station clears the filter', async () => {
  const { phone, stations } = await renderHomeFilteredToNorth();
  stations.shift();
  await advanceTime(MINUTE_MS);

  phone.setConnected(true);

  expect(await screen.findByText('1 South Road')).toBeVisible();
});
