/** After a lost response, the server answers the repeated deletion with 404. */

import { randomUUID } from 'node:crypto';

import { buildPage, throwProblem } from '@test/fake-server/responses';
import { addInspection, addOccupancy } from '@test/occupancy-records';
import { createTestDepartment, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

test('removing a station that is already removed updates the list', async () => {
  const { server, admin, phone } = await createTestDepartment();
  const { departmentId } = admin.member;
  let stations = [{ id: randomUUID(), name: 'North', departmentId, memberCount: 0 }];
  server.router.addRoute('get', '/stations', () => buildPage(stations));
  server.router.addRoute('delete', '/stations/{id}', () => throwProblem(404, 'not_found'));
  await phone.signIn(admin);
  await renderApp(phone, '/stations');
  stations = [];

  await pressControl(/^More actions/);
  await pressControl('Remove station');
  await pressControl('Remove station');

  expect(await screen.findByText('No stations')).toBeVisible();
});

test('deleting an inspection that is already deleted succeeds', async () => {
  const { server, admin, phone } = await createTestDepartment();
  const inspection = await addInspection(admin, (await addOccupancy(admin)).id);
  server.router.addRoute('delete', '/inspections/{id}', () => throwProblem(404, 'not_found'));
  await phone.signIn(admin);
  await renderApp(phone, `/inspections/${inspection.id}`);

  await pressControl(/^More actions/);
  await pressControl('Delete inspection');
  await pressControl('Delete inspection');

  expect(await screen.findByText('Inspection deleted')).toBeVisible();
});
