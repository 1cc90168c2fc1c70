/** An edit form opens on the cached record, and another member has changed that record since. */

import { createApparatusDepartment } from '@test/apparatus-stubs';
import { addNerisRoutes, NERIS_SETTINGS } from '@test/neris-stubs';
import { addInspection, addOccupancy, addPrePlan } from '@test/occupancy-records';
import { openIncident } from '@test/records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { addCertification, recordSession } from '@test/training-records';
import { screen } from '@testing-library/react-native';

import { fetchApparatus, updateApparatus } from '@/api/apparatus';
import { fetchMemberships } from '@/api/departments';
import { fetchIncident, updateIncident } from '@/api/incidents';
import { updateInspection } from '@/api/inspections';
import { saveNerisSettings } from '@/api/neris';
import { fetchOccupancy } from '@/api/occupancies';
import { updatePrePlan } from '@/api/pre-plans';
import { deleteTrainingSession } from '@/api/training';
import { POLL_INTERVAL_MS } from '@/hooks/common/use-polling';
import { MINUTE_MS } from '@/lib/instants';

async function refetchRecord() {
  await advanceTime(POLL_INTERVAL_MS);
}

async function editApparatusDuringChange() {
  const { admin, phone, apparatus } = await createApparatusDepartment();
  await phone.signIn(admin);
  await renderApp(phone, `/apparatus/${apparatus.id}`);
  await pressControl('More actions');
  await pressControl('Edit unit');
  await fillField('Kind', 'Pumper');
  await updateApparatus(admin.client, apparatus.id, { unitNumber: 'E7', kind: 'Tanker' });
  await refetchRecord();
  return { admin, id: apparatus.id };
}

test('a refetch replaces the untouched fields and keeps the typed text', async () => {
  await editApparatusDuringChange();

  expect(screen.getByLabelText('Unit number')).toHaveDisplayValue('E7');
  expect(screen.getByLabelText('Kind')).toHaveDisplayValue('Pumper');
});

test('a save after a refetch overwrites only the typed field', async () => {
  const { admin, id } = await editApparatusDuringChange();
  await updateApparatus(admin.client, id, { unitNumber: 'E8' });

  await pressControl('Save changes');

  expect(await fetchApparatus(admin.client, id)).toMatchObject({
    unitNumber: 'E8',
    kind: 'Pumper',
  });
});

test('a save whose text the form trims closes the form without a discard prompt', async () => {
  await editApparatusDuringChange();
  await fillField('Kind', 'Pumper ');

  await pressControl('Save changes');
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Equipment' })).toBeVisible();
});

test('going back after a refetch still asks about the typed text', async () => {
  await editApparatusDuringChange();

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('the form of a listed record follows its list', async () => {
  const { admin, phone, apparatus, items } = await createApparatusDepartment({ itemCount: 1 });
  await phone.signIn(admin);
  await renderApp(phone, `/apparatus/${apparatus.id}/equipment/${items[0]!.id}`);

  items[0] = { ...items[0]!, name: 'Halligan' };
  await refetchRecord();

  expect(screen.getByDisplayValue('Halligan')).toBeVisible();
});

test('a refetched issue date does not move the expiry date', async () => {
  const { server, admin, phone } = await createTestDepartment();
  const certification = await addCertification(admin, { expiresOn: '2022-01-15' });
  await phone.signIn(admin);
  await renderApp(phone, `/certifications/${certification.id}/edit`);

  server.router.addRoute('get', '/certifications/{id}', () => ({
    ...certification,
    issuedOn: '2020-02-01',
  }));
  await refetchRecord();

  expect(screen.getByRole('button', { name: 'Issued, Feb 1, 2020' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Expires, Jan 15, 2022' })).toBeVisible();
});

test('an untouched inspection form shows the refetched text and stores no draft', async () => {
  const { admin, phone } = await createTestDepartment();
  const { id } = await addInspection(admin, (await addOccupancy(admin)).id);
  await phone.signIn(admin);
  await renderApp(phone, `/inspections/${id}/edit`);

  await updateInspection(admin.client, id, { violations: 'No extinguisher' });
  await refetchRecord();

  expect(screen.getByLabelText('Violations')).toHaveDisplayValue('No extinguisher');
  expect(screen.queryByRole('button', { name: 'Discard draft' })).toBeNull();
});

async function openNerisSettingsDuringChange() {
  const { server, admin, phone } = await createTestDepartment();
  addNerisRoutes(server.router);
  await saveNerisSettings(admin.client, NERIS_SETTINGS);
  await phone.signIn(admin);
  await renderApp(phone, '/neris');

  await saveNerisSettings(admin.client, { ...NERIS_SETTINGS, defaultCity: 'Pine Ridge' });
  return admin;
}

test('the NERIS settings show a refetched value', async () => {
  await openNerisSettingsDuringChange();

  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText('Default city')).toHaveDisplayValue('Pine Ridge');
});

test('a save of the NERIS settings overwrites only the typed field', async () => {
  const admin = await openNerisSettingsDuringChange();
  await fillField('Department NERIS ID', 'FD11111111');

  await pressControl('Save changes');

  expect(await fetchMemberships(admin.client)).toMatchObject([
    { department: { neris: { nerisId: 'FD11111111', defaultCity: 'Pine Ridge' } } },
  ]);
});

test('a save of the response goal overwrites only the typed field', async () => {
  const { server, admin, phone } = await createTestDepartment();
  let goal = { responseSeconds: 600, targetPercent: 80 };
  server.router.addRoute('get', '/statistics/response-goal', () => goal);
  server.router.addRoute('put', '/statistics/response-goal', ({ body }) => (goal = body));
  await phone.signIn(admin);
  await renderApp(phone, '/statistics/response-goal');
  await fillField('Minutes', '8');
  goal = { ...goal, targetPercent: 90 };

  await pressControl('Save changes');

  expect(goal).toEqual({ responseSeconds: 480, targetPercent: 90 });
});

async function openPrePlanForm() {
  const { admin, phone } = await createTestDepartment();
  const { id, occupancyId } = await addPrePlan(admin, (await addOccupancy(admin)).id);
  await phone.signIn(admin);
  await renderApp(phone, `/occupancies/${occupancyId}/pre-plan`);
  return {
    async changeAccessNotes(accessNotes: string) {
      await updatePrePlan(admin.client, id, { version: 1, accessNotes });
      await refetchRecord();
    },
    fetchPrePlan: async () => (await fetchOccupancy(admin.client, occupancyId)).prePlan,
  };
}

test('a pre-plan that is refetched before the first edit saves without a conflict', async () => {
  const { changeAccessNotes, fetchPrePlan } = await openPrePlanForm();
  await changeAccessNotes('Key box');

  await fillField('Hazards', 'Truss roof');
  await pressControl('Save pre-plan');

  expect(await fetchPrePlan()).toMatchObject({ hazards: 'Truss roof', accessNotes: 'Key box' });
});

test('a pre-plan that is refetched after an edit keeps the typed text', async () => {
  const { changeAccessNotes } = await openPrePlanForm();
  await fillField('Hazards', 'Truss roof');

  await changeAccessNotes('Key box');

  expect(screen.getByLabelText('Hazards')).toHaveDisplayValue('Truss roof');
});

test('an incident form shows refetched notes and keeps the chosen occupancy', async () => {
  const { admin, phone } = await createTestDepartment();
  const occupancy = await addOccupancy(admin);
  const { id } = await openIncident(admin, { address: '9 Elm Street' });
  await phone.signIn(admin);
  await renderApp(phone, `/incidents/${id}/edit`);
  await fillField('Address', '418 al');
  await pressControl(/Alder Hardware/);

  await updateIncident(admin.client, id, { notes: 'Smoke showing' });
  await refetchRecord();
  expect(screen.getByDisplayValue('Smoke showing')).toBeVisible();
  await pressControl('Save changes');

  expect(await fetchIncident(admin.client, id)).toMatchObject({
    notes: 'Smoke showing',
    occupancyId: occupancy.id,
  });
});

test('the form of a deleted record keeps its text and reports the deletion on save', async () => {
  const { admin, phone } = await createTestDepartment();
  const { id } = await recordSession(admin);
  await phone.signIn(admin);
  await renderApp(phone, `/training/${id}/edit`);
  await fillField('Topic', 'Aerial ladders');
  await deleteTrainingSession(admin.client, id);
  await refetchRecord();

  await pressControl('Save changes');

  expect(screen.getByText('This record no longer exists.')).toBeVisible();
  expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Aerial ladders');
});
