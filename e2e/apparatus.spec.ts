import { createMember } from '@dev/api-users';
import { addApparatus } from '@test/apparatus-records';
import { openIncident } from '@test/records';

import { assignApparatus, fetchApparatus, fetchFleet } from '@/api/apparatus';
import { createEquipmentCheck, createEquipmentItem, fetchEquipmentChecks } from '@/api/equipment';
import { closeIncident, fetchIncident } from '@/api/incidents';

import {
  chooseMenuAction,
  countTaps,
  getButton,
  getField,
  getText,
  openDepartmentRow,
  pickDate,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { restartApp } from './support/navigation';
import { readStoredItems } from './support/storage';

test('acceptance check 9: remove used apparatus', async ({ openApp, admin }) => {
  const { id } = await addApparatus(admin);
  await addApparatus(admin, { unitNumber: 'L2', kind: 'Ladder' });
  const incident = await openIncident(admin);
  await assignApparatus(admin.client, incident.id, id);
  await closeIncident(admin.client, incident.id, false);
  let page = await openApp(admin);
  await openDepartmentRow(page, /^Apparatus/);

  await getButton(page, /^E1/).click();
  await chooseMenuAction(page, 'Remove unit');
  await pressSheetButton(page, 'Remove E1?', 'Remove unit');

  await expect(getButton(page, /^L2/)).toBeVisible();
  await expect(getText(page, 'E1')).toHaveCount(0);
  page = await restartApp(page, `/incidents/${incident.id}`);
  await page.getByRole('tab', { name: 'Apparatus' }).click();
  await expect(getButton(page, 'E1 Engine · Removed')).toBeVisible();
});

test('an offline check of 40 items with one defect takes eight taps', async ({
  openApp,
  admin,
}) => {
  const { id } = await addApparatus(admin);
  for (let index = 1; index <= 40; index += 1) {
    await createEquipmentItem(admin.client, id, { name: `Item ${index}` });
  }
  const page = await openApp(await createMember(admin, 'responder'));
  // The equipment list is prefetched: no apparatus screen opens before the connection is lost.
  await expect.poll(() => readStoredItems(page)).toContain('Item 40');
  await page.context().setOffline(true);

  const tapCount = await countTaps(page, async () => {
    await openDepartmentRow(page, /^Apparatus/);
    await getButton(page, /^E1/).click();
    await getButton(page, 'Start truck check').click();
    await page.getByRole('radio', { name: 'Item 27: Defective' }).click();
    await getField(page, 'Note on Item 27').click();
    await page.keyboard.type('Cracked lens');
    await getButton(page, 'Mark the rest OK').click();
    await getButton(page, 'Finish check').click();
  });

  expect(tapCount).toBe(8);
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  expect((await fetchApparatus(admin.client, id)).lastCheckedAt).toBeNull();

  await page.context().setOffline(false);

  await expect(getText(page, 'Defective · Cracked lens')).toBeVisible();
  await expect
    .poll(() => fetchEquipmentChecks(admin.client, id))
    .toMatchObject({
      items: [{ okCount: 39, defectiveCount: 1, checkedByName: 'Test responder' }],
    });
  expect((await fetchApparatus(admin.client, id)).lastCheckedAt).not.toBeNull();
});

test('an admin resolves a defect with a maintenance entry and corrects its cost', async ({
  openApp,
  admin,
}) => {
  const { id } = await addApparatus(admin);
  const item = await createEquipmentItem(admin.client, id, { name: 'Vent saw' });
  await createEquipmentCheck(admin.client, id, {
    items: [{ itemId: item.id, result: 'defective' }],
  });
  const page = await openApp(admin, { path: `/apparatus/${id}` });

  await getButton(page, /^Vent saw.*Resolve$/).click();
  await pressSheetButton(page, 'Resolve Vent saw?', 'Resolve and log maintenance');
  await getField(page, 'Work done').fill('New pull cord');
  await getButton(page, 'Resolve defect').click();
  await page.getByRole('tab', { name: 'Maintenance' }).click();
  await expect(getText(page, '1 open defect')).toHaveCount(0);

  await getButton(page, /New pull cord/).click();
  await getField(page, 'Cost').fill('42.50');
  await getButton(page, 'Save changes').click();

  // The entry and the yearly total.
  await expect(getText(page, '$42.50')).toHaveCount(2);
});

test('an admin adds an apparatus with equipment and deletes it', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await openDepartmentRow(page, /^Apparatus/);
  await getButton(page, 'Add unit').click();
  await getField(page, 'Unit number').fill('T3');
  await getButton(page, 'Tanker').click();
  await getButton(page, 'Add unit').click();

  await getButton(page, 'Add item').click();
  await getField(page, 'Name').fill('Strainer');
  await getButton(page, 'Save and add another').click();
  await expect(getField(page, 'Name')).toBeEmpty();
  await getField(page, 'Name').fill('Folding tank');
  await getButton(page, 'Save').click();
  await getButton(page, 'Strainer Never checked').click();
  await getField(page, 'Name').fill('Unsaved edit');
  await getButton(page, 'Remove item').click();
  await pressSheetButton(page, 'Remove Strainer?', 'Remove item');

  await chooseMenuAction(page, 'Remove unit');
  await expect(getText(page, /deleted for good, with 1 equipment item,/)).toBeVisible();
  await pressSheetButton(page, 'Remove T3?', 'Remove unit');

  await expect(page.getByRole('heading', { name: 'No units yet' })).toBeVisible();
  expect(await fetchFleet(admin.client)).toEqual([]);
});

test('a dispatcher assigns an apparatus, records and corrects its times, and unassigns it', async ({
  openApp,
  admin,
}) => {
  await addApparatus(admin, { status: 'out_of_service' });
  const { id } = await openIncident(admin);
  const page = await openApp(await createMember(admin, 'dispatcher'), { path: `/incidents/${id}` });
  await page.getByRole('tab', { name: 'Apparatus' }).click();

  await getButton(page, 'Assign units').click();
  await page.getByRole('checkbox', { name: /^E1/ }).click();
  await pressSheetButton(page, 'Assign units', 'Assign (1)');
  await pressSheetButton(page, 'Assign anyway?', 'Assign anyway');
  await getButton(page, 'E1, Dispatched, Now').click();
  await getButton(page, 'E1, En route, Now').click();
  await getButton(page, 'Back').click();

  await getButton(page, /418 Alder Street.*E1/).click();
  await page.getByRole('tab', { name: 'Apparatus' }).click();
  await getButton(page, /^E1, En route, \d\d:\d\d/).click();
  await pickDate(page, 'Dispatched', '2026-03-02T14:30');
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'E1, Dispatched, 14:30')).toBeVisible();
  await expect
    .poll(async () => (await fetchIncident(admin.client, id)).apparatus)
    .toMatchObject([
      { dispatchedAt: '2026-03-02T20:30:00Z', enRouteAt: expect.any(String), onSceneAt: null },
    ]);

  await getButton(page, 'Unassign E1').click();
  await pressSheetButton(page, 'Unassign E1?', 'Unassign');
  await expect(getText(page, 'No units assigned')).toBeVisible();
});
