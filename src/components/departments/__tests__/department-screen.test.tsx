import { addApparatus } from '@test/apparatus-records';
import { buildPage } from '@test/fake-server/responses';
import { advanceTime, createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { recordSession } from '@test/training-records';
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/instants';

test("another member's record shows on the next visit to the tab", async () => {
  const { admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  await renderApp(phone, '/department');
  await pressControl('Home', 'tab');
  await recordSession(admin);
  await advanceTime(MINUTE_MS);

  await pressControl('Department', 'tab');

  expect(await screen.findByText('Last drill Jan 9')).toBeVisible();
});

test('the Apparatus row counts the open defects of apparatus that are not retired', async () => {
  const { admin, phone, server } = await createTestDepartment();
  const fleet = [
    await addApparatus(admin),
    await addApparatus(admin, { unitNumber: 'E7', status: 'retired' }),
  ];
  server.router.addRoute('get', '/apparatus', () =>
    buildPage(fleet.map((apparatus) => ({ ...apparatus, openDefectCount: 2 }))),
  );
  await phone.signIn(admin);

  await renderApp(phone, '/department');

  expect(await screen.findByText('2 open defects')).toBeVisible();
});
