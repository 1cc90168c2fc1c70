import { addOccupancy, addPrePlan, HAZARDS } from '@test/occupancy-records';
import { openIncident } from '@test/records';
import {
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { fetchOccupancy } from '@/api/occupancies';
import { updatePrePlan } from '@/api/pre-plans';

async function createDepartmentWithPrePlan() {
  const { server, admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  return { server, admin, phone, prePlan: await addPrePlan(admin, (await addOccupancy(admin)).id) };
}

test('offline, an incident without a cached detail shows the hazards of every occupancy', async () => {
  const { server, admin, phone } = await createDepartmentWithPrePlan();
  await addPrePlan(admin, (await addOccupancy(admin, { name: 'Apartment' })).id, {
    hazards: 'Home oxygen',
  });
  const { id } = await openIncident(admin);
  server.router.addRoute('get', '/incidents/{id}', () => new Promise(() => {}));
  await renderApp(phone);

  phone.setConnected(false);
  await restartApp(phone, `/incidents/${id}`);

  expect(screen.getByText(HAZARDS)).toBeVisible();
  expect(screen.getByText('Home oxygen')).toBeVisible();
});

test("after a conflict, a reload shows the other editor's text and keeps both sets of edits", async () => {
  const { admin, phone, prePlan } = await createDepartmentWithPrePlan();
  await renderApp(phone, `/occupancies/${prePlan.occupancyId}/pre-plan`);
  await fillField('Hazards', 'Truss roof');
  await updatePrePlan(admin.client, prePlan.id, {
    version: 1,
    hazards: 'Solar panels',
    accessNotes: 'Key box',
  });

  await pressControl('Save pre-plan');
  await pressControl('Reload');
  expect(screen.getByText('Solar panels')).toBeVisible();
  await pressControl('Save pre-plan');

  expect((await fetchOccupancy(admin.client, prePlan.occupancyId)).prePlan).toMatchObject({
    hazards: 'Truss roof',
    accessNotes: 'Key box',
  });
});

test('Settings shows the size and the age of the stored pre-plans', async () => {
  const { phone } = await createDepartmentWithPrePlan();

  await renderApp(phone, '/settings');

  expect(screen.getByText('1 pre-plan · 1 KB')).toBeVisible();
  expect(screen.getByText('Updated just now')).toBeVisible();
});

test('saving an unchanged pre-plan succeeds offline', async () => {
  const { phone, prePlan } = await createDepartmentWithPrePlan();
  await renderApp(phone, `/occupancies/${prePlan.occupancyId}/pre-plan`);
  phone.setConnected(false);

  await pressControl('Save pre-plan');

  expect(screen.getByText('Pre-plan saved')).toBeVisible();
});
