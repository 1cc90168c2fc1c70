/** After a lost response, the server answers the repeated deletion with 404. */

import { createApparatusDepartment } from '@test/apparatus-stubs';
import { buildStation } from '@test/builders';
import { buildPage, throwProblem } from '@test/fake-server/responses';
import { addInspection, addOccupancy, addPrePlan } from '@test/occupancy-records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { addCertification } from '@test/training-records';
import { screen } from '@testing-library/react-native';

test('removing a station that is already removed updates the list', async () => {
  const { server, admin, phone } = await createTestDepartment();
  let stations = [buildStation('North')];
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

test('deleting a certification again after a lost response succeeds', async () => {
  const { server, admin, phone } = await createTestDepartment();
  const { id } = await addCertification(admin);
  await phone.signIn(admin);
  await renderApp(phone, `/certifications/${id}`);
  await pressControl('More actions');
  await pressControl('Delete certification');
  server.loseNextResponse('delete', /^\/certifications/);
  await pressControl('Delete certification');

  await pressControl('Delete certification');

  expect(screen.getByText('Certification deleted')).toBeVisible();
});

test('removing an apparatus that is already removed succeeds', async () => {
  const { server, admin, phone, apparatus } = await createApparatusDepartment();
  server.router.addRoute('delete', '/apparatus/{id}', () => throwProblem(404, 'not_found'));
  await phone.signIn(admin);
  await renderApp(phone, `/apparatus/${apparatus.id}`);

  await pressControl('More actions');
  await pressControl('Remove unit');
  await pressControl('Remove unit');

  expect(screen.getByText('E1 removed')).toBeVisible();
});

test('removing an edited equipment item that is already removed closes its form', async () => {
  const { server, admin, phone, apparatus, items } = await createApparatusDepartment({
    itemCount: 1,
  });
  server.router.addRoute('delete', '/apparatus/{id}/equipment/{itemId}', () =>
    throwProblem(404, 'not_found'),
  );
  await phone.signIn(admin);
  await renderApp(phone, `/apparatus/${apparatus.id}`);
  await pressControl(new RegExp(items[0]!.name));
  await fillField(/^Serial/, 'A-17');

  await pressControl('Remove item');
  await pressControl('Remove item');
  await advanceTime();

  expect(screen.queryByDisplayValue('A-17')).toBeNull();
});

test('deleting a pre-plan that is already deleted succeeds', async () => {
  const { server, admin, phone } = await createTestDepartment();
  const { occupancyId } = await addPrePlan(admin, (await addOccupancy(admin)).id);
  server.router.addRoute('delete', '/pre-plans/{id}', () => throwProblem(404, 'not_found'));
  await phone.signIn(admin);
  await renderApp(phone, `/occupancies/${occupancyId}`);

  await pressControl('More actions');
  await pressControl('Delete pre-plan');
  await pressControl('Delete pre-plan');

  expect(screen.getByText('Pre-plan deleted')).toBeVisible();
});
