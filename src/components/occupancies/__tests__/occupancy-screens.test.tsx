import { createMember } from '@dev/api-users';
import { addInspection, addOccupancy, addPrePlan, HAZARDS } from '@test/occupancy-records';
import {
  advanceTime,
  createAdminContext,
  createTestDepartment,
  fillField,
  pressControl,
  renderApp,
} from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { fetchIncidentsInProgress } from '@/api/incidents';
import { fetchOccupancies, fetchOccupancy } from '@/api/occupancies';

const COORDINATES = { lat: 44.5236789, lng: -89.5746789 };
const DEBOUNCE_MS = 300;

async function createDepartmentWithOccupancy() {
  const context = await createAdminContext();
  return { ...context, id: (await addOccupancy(context.admin, COORDINATES)).id };
}

test('a second occupancy at an address warns, and can still be saved', async () => {
  const { admin, phone } = await createDepartmentWithOccupancy();
  await renderApp(phone, '/occupancies/new');

  await fillField('Name', 'Alder Apartments');
  await fillField('Address', '418 alder street');
  expect(await screen.findByText('This address already has an occupancy')).toBeVisible();
  await pressControl('Save');

  expect((await fetchOccupancies(admin.client, {})).items).toHaveLength(2);
});

test('latitude 91 gets a field error', async () => {
  const { phone, id } = await createDepartmentWithOccupancy();
  await renderApp(phone, `/occupancies/${id}/edit`);

  await fillField('Coordinates', '91.0, -89.5');
  await pressControl('Save changes');

  expect(screen.getByText(/^Enter latitude \(-90 to 90\)/)).toBeVisible();
});

test('editing only the name leaves the coordinates unchanged', async () => {
  const { admin, phone, id } = await createDepartmentWithOccupancy();
  await renderApp(phone, `/occupancies/${id}/edit`);

  await fillField('Name', 'Alder Supply');
  await pressControl('Save changes');

  expect(await fetchOccupancy(admin.client, id)).toMatchObject({
    name: 'Alder Supply',
    ...COORDINATES,
  });
});

test('an unchanged occupancy form closes on Save, also offline', async () => {
  const { phone, id } = await createDepartmentWithOccupancy();
  await renderApp(phone, `/occupancies/${id}/edit`);
  phone.setConnected(false);

  await pressControl('Save changes');

  expect(screen.queryByText('Edit occupancy')).toBeNull();
});

test('a responder is not offered Add occupancy', async () => {
  const { admin, phone } = await createTestDepartment();
  await phone.signIn(await createMember(admin, 'responder'));
  await renderApp(phone, '/occupancies');

  expect(await screen.findByText('No occupancies yet')).toBeVisible();
  expect(screen.queryByText('Add occupancy')).toBeNull();
});

test('an offline search finds a stored pre-plan and opens it', async () => {
  const { admin, phone, id } = await createDepartmentWithOccupancy();
  await addOccupancy(admin, { name: 'Farm Supply', address: '15 Mill Road' });
  await addPrePlan(admin, id);
  await renderApp(phone, '/occupancies');
  phone.setConnected(false);

  await fillField('Address or name', 'alder');
  await advanceTime(DEBOUNCE_MS);
  expect(screen.queryByText('15 Mill Road')).toBeNull();
  await pressControl(/418 Alder Street/);

  expect(screen.getByText(HAZARDS)).toBeVisible();
});

test('an occupancy under Follow-up due opens at its follow-up', async () => {
  const { admin, phone, id } = await createDepartmentWithOccupancy();
  await addInspection(admin, id);
  await renderApp(phone, '/occupancies');

  await pressControl(/^Follow-up due/, 'radio');
  await pressControl(/418 Alder Street/);

  expect(await screen.findByText('Start follow-up')).toBeVisible();
});

test('a double press on an inspection opens one detail screen', async () => {
  const { admin, phone, id } = await createDepartmentWithOccupancy();
  await addInspection(admin, id);
  await renderApp(phone, `/occupancies/${id}?tab=inspections`);
  const row = await screen.findByRole('button', { name: /Mar 2, 2026/ });

  fireEvent.press(row);
  fireEvent.press(row);
  await advanceTime();
  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Inspections' })).toBeVisible();
});

describe('address suggestions', () => {
  async function selectSuggestion() {
    const context = await createDepartmentWithOccupancy();
    await renderApp(context.phone, '/incidents/new');
    await pressControl('Fire', 'radio');
    await fillField('Address', '418 al');
    await pressControl(/Alder Hardware/);
    return context;
  }

  test('a suggestion gives the incident its address, link and coordinates', async () => {
    const { admin, id } = await selectSuggestion();

    await pressControl('Open incident');

    expect(await fetchIncidentsInProgress(admin.client)).toMatchObject([
      { address: '418 Alder Street', occupancyId: id, lat: 44.52368, lng: -89.57468 },
    ]);
  });

  test('editing the address afterwards drops the link and the coordinates', async () => {
    const { admin } = await selectSuggestion();

    await fillField('Address', '419 Alder Street');
    await pressControl('Open incident');

    expect(await fetchIncidentsInProgress(admin.client)).toMatchObject([
      { occupancyId: null, lat: null },
    ]);
  });
});
