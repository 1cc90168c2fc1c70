import { createMember } from '@dev/api-users';

import { fetchFollowUps, fetchInspection, fetchInspections } from '@/api/inspections';
import { fetchOccupancies } from '@/api/occupancies';
import { fetchPrePlanChanges, updatePrePlan } from '@/api/pre-plans';

import { addInspection, addOccupancy, addPrePlan, HAZARDS, VIOLATIONS } from '../occupancy-records';
import { expect, test } from './fixtures';

test('a responder cannot add an occupancy', async ({ admin }) => {
  await expect(addOccupancy(await createMember(admin, 'responder'))).rejects.toMatchObject({
    status: 403,
  });
});

for (const filter of [
  { search: 'mill 15' },
  { address: '15 MILL ROAD' },
  { followUpDue: true },
  { noPrePlan: true },
]) {
  test(`the list filters by ${Object.keys(filter)}`, async ({ admin }) => {
    await addPrePlan(admin, (await addOccupancy(admin)).id);
    const { id } = await addOccupancy(admin, { name: 'Farm Supply', address: '15 Mill Road' });
    await addInspection(admin, id);

    expect((await fetchOccupancies(admin.client, filter)).items).toMatchObject([{ id }]);
  });
}

test('a repeated inspection id returns the first inspection', async ({ admin }) => {
  const { id, occupancyId } = await addInspection(admin, (await addOccupancy(admin)).id);

  await addInspection(admin, occupancyId, { id, violations: 'Other' });

  expect((await fetchInspections(admin.client, { occupancyId })).items).toMatchObject([
    { id, violations: VIOLATIONS },
  ]);
});

for (const [field, value] of [
  ['date', '2099-01-01'],
  ['violations', ''],
] as const) {
  test(`a Fail with ${field} "${value}" is rejected`, async ({ admin }) => {
    const { id } = await addOccupancy(admin);

    await expect(addInspection(admin, id, { [field]: value })).rejects.toMatchObject({
      status: 422,
      fieldErrors: [{ field }],
    });
  });
}

test('a follow-up inspection closes the follow-up', async ({ admin }) => {
  const { id, occupancyId } = await addInspection(admin, (await addOccupancy(admin)).id);

  const next = await addInspection(admin, occupancyId, {
    previousInspectionId: id,
    result: 'pass',
    followUpDate: null,
  });

  expect(await fetchInspection(admin.client, id)).toMatchObject({
    followUpStatus: 'closed',
    nextInspectionId: next.id,
  });
  expect((await fetchFollowUps(admin.client, {})).items).toEqual([]);
});

test('the change feed starts with every pre-plan and its occupancy', async ({ admin }) => {
  await addPrePlan(admin, (await addOccupancy(admin)).id);

  expect(await fetchPrePlanChanges(admin.client, 0)).toMatchObject({
    items: [{ hazards: HAZARDS, occupancy: { name: 'Alder Hardware' } }],
    hasMore: false,
  });
});

test('a pre-plan edit at an old version is a conflict', async ({ admin }) => {
  const { id, version } = await addPrePlan(admin, (await addOccupancy(admin)).id);
  await updatePrePlan(admin.client, id, { version, hazards: 'First' });

  await expect(
    updatePrePlan(admin.client, id, { version, hazards: 'Second' }),
  ).rejects.toMatchObject({ status: 409, code: 'version_conflict' });
});
