import { throwProblem } from '@test/fake-server/responses';
import { addInspection, addOccupancy, VIOLATIONS } from '@test/occupancy-records';
import {
  advanceTime,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fetchInspection, fetchInspections, updateInspection } from '@/api/inspections';

const RETRY_DELAY_MS = 5000;

async function fillInspectionForm({ isConnected = true } = {}) {
  const { server, admin, phone } = await createTestDepartment();
  const { id: occupancyId } = await addOccupancy(admin);
  await phone.signIn(admin);
  await renderApp(phone, `/occupancies/${occupancyId}`);
  phone.setConnected(isConnected);
  await pressControl('Inspections', 'tab');
  await pressControl('New inspection');
  await pressControl('Fail', 'radio');
  await fillField('Violations', VIOLATIONS);
  const listStoredInspections = async () =>
    (await fetchInspections(admin.client, { occupancyId })).items;
  return { server, phone, listStoredInspections };
}

async function editViolations(violations: string) {
  await pressControl(/Jan 9, 2027/);
  await pressControl('More actions');
  await pressControl('Edit inspection');
  await fillField('Violations', violations);
}

test('an unfinished inspection survives the app being killed', async () => {
  const { phone } = await fillInspectionForm({ isConnected: false });

  await restartApp(phone, '/occupancies');
  await pressControl(/Unfinished inspection: Alder Hardware/);

  expect(screen.getByLabelText('Violations')).toHaveDisplayValue(VIOLATIONS);
  expect(screen.getByRole('radio', { name: 'Fail' })).toBeChecked();
});

test('an offline inspection with a photo is stored once after a restart and a lost response', async () => {
  const { server, phone, listStoredInspections } = await fillInspectionForm({
    isConnected: false,
  });
  await pressControl('Library');
  await pressControl('Save inspection');
  expect(screen.getByText('Waiting to send')).toBeVisible();

  await restartApp(phone, '/occupancies');
  server.loseNextResponse('post', /inspections/);
  phone.setConnected(true);
  await advanceTime(RETRY_DELAY_MS);

  expect(await listStoredInspections()).toMatchObject([
    { violations: VIOLATIONS, followUpDate: '2027-02-08', photoKeys: [expect.any(String)] },
  ]);
  expect(screen.queryByText(/Unfinished inspection/)).toBeNull();
});

test('an offline follow-up waits for the photo of the inspection that it follows', async () => {
  const { phone, listStoredInspections } = await fillInspectionForm({ isConnected: false });
  await pressControl('Library');
  await pressControl('Save inspection');
  await pressControl(/Start follow-up/);
  await pressControl('Pass', 'radio');
  await pressControl('Save inspection');
  expect(screen.queryByText('Start follow-up')).toBeNull();

  phone.setConnected(true);
  await advanceTime(RETRY_DELAY_MS);

  expect(await listStoredInspections()).toContainEqual(
    expect.objectContaining({ result: 'fail', followUpStatus: 'closed' }),
  );
});

test('an edit of an inspection whose response was lost reaches the server', async () => {
  const { server, phone, listStoredInspections } = await fillInspectionForm();
  server.loseNextResponse('post', /inspections/);
  await pressControl('Save inspection');
  phone.setConnected(false);

  await editViolations('Front exit blocked');
  await pressControl('Save inspection');
  phone.setConnected(true);
  await advanceTime(RETRY_DELAY_MS);

  expect(await listStoredInspections()).toMatchObject([{ violations: 'Front exit blocked' }]);
});

test('a rejected inspection keeps its text', async () => {
  const { server } = await fillInspectionForm();
  server.router.addRoute('post', '/inspections', () => throwProblem(422, 'validation_failed'));

  await pressControl('Save inspection');
  await pressControl(/Inspection not sent/);

  expect(screen.getByLabelText('Violations')).toHaveDisplayValue(VIOLATIONS);
});

test('the error of a Fail without violations clears when the result changes', async () => {
  await fillInspectionForm();
  await fillField('Violations', '');
  await pressControl('Save inspection');
  expect(screen.getByText('List at least one violation for a Fail.')).toBeVisible();

  await pressControl('Pass', 'radio');

  expect(screen.queryByText('List at least one violation for a Fail.')).toBeNull();
});

test("an edit keeps another member's change to a different field", async () => {
  const { admin, phone } = await createTestDepartment();
  const { id } = await addInspection(admin, (await addOccupancy(admin)).id);
  await phone.signIn(admin);
  await renderApp(phone, `/inspections/${id}/edit`);

  await fillField('Violations', 'Front exit blocked');
  await updateInspection(admin.client, id, { followUpDate: '2026-05-01' });
  await pressControl('Save inspection');

  expect(await fetchInspection(admin.client, id)).toMatchObject({
    violations: 'Front exit blocked',
    followUpDate: '2026-05-01',
  });
});

test('discarding an edit keeps the queued inspection recoverable after a rejection', async () => {
  const { server, phone } = await fillInspectionForm({ isConnected: false });
  await pressControl('Save inspection');
  await editViolations('Front exit blocked');
  await pressControl('Discard draft');
  await pressControl('Discard draft');
  await pressControl('Back');

  server.router.addRoute('post', '/inspections', () => throwProblem(422, 'validation_failed'));
  phone.setConnected(true);
  await pressControl(/Inspection not sent/);

  expect(screen.getByLabelText('Violations')).toHaveDisplayValue(VIOLATIONS);
});

async function coverWithSecondForm() {
  await fillInspectionForm();
  act(() => router.push('/occupancies'));
  await pressControl(/Unfinished inspection: Alder Hardware/);
}

test('a form shows the text typed in a second form that was opened above it', async () => {
  await coverWithSecondForm();
  await fillField('Violations', 'Front exit blocked');

  act(() => router.dismiss(2));
  await advanceTime();

  expect(screen.getByLabelText('Violations')).toHaveDisplayValue('Front exit blocked');
});

test('a new inspection form is blank after a second form above it saved its draft', async () => {
  await coverWithSecondForm();
  await pressControl('Save inspection');

  await pressControl('Back');

  expect(screen.getByLabelText('Violations')).toHaveDisplayValue('');
});
