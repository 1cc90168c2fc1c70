import { createMember } from '@dev/api-users';
import type { Page } from '@playwright/test';
import { addCertification, getDateFromToday, recordSession } from '@test/training-records';

import { fetchCertifications } from '@/api/certifications';
import { createStation } from '@/api/stations';
import { fetchTrainingSessions } from '@/api/training';
import { THEME_COLORS } from '@/lib/theme';

import {
  chooseMenuAction,
  getButton,
  getField,
  getText,
  openDepartmentRow,
  pickDate,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { choosePhotos, readSharedFile } from './support/media';
import { restartApp } from './support/navigation';

async function openTrainingTab(page: Page, name: string) {
  await openDepartmentRow(page, /^Training/);
  await page.getByRole('tab', { name }).click();
}

/** Converts `#RRGGBB` to the form in which Chromium reports a computed color. */
function formatComputedColor(hexColor: string): string {
  const channels = hexColor.match(/\w\w/g)!.map((channel) => Number.parseInt(channel, 16));
  return `rgb(${channels.join(', ')})`;
}

test('acceptance check 10: certification warning', async ({ openApp, admin }) => {
  await addCertification(admin, { name: 'Paramedic', expiresOn: getDateFromToday(200) });
  const page = await openApp(await createMember(admin, 'training_officer'));
  await openTrainingTab(page, 'Certifications');

  await getButton(page, 'Add certification').click();
  await getButton(page, /^Member,/).click();
  await page.getByRole('radio', { name: /Test Admin/ }).click();
  await getField(page, 'Certification').fill('Hazmat Operations');
  await getButton(page, 'National Registry').click();
  await pickDate(page, 'Expires', getDateFromToday(30));
  await getButton(page, 'Save certification').click();

  const badgeLabel = getButton(page, /^Hazmat Operations Test Admin/).getByText('30 days');
  await expect(badgeLabel).toHaveCSS('color', formatComputedColor(THEME_COLORS.light.warning));
  await expect(badgeLabel.locator('..')).toHaveCSS(
    'background-color',
    formatComputedColor(THEME_COLORS.light['warning-tint']),
  );
  await page.getByRole('radio', { name: 'Expiring 1' }).click();
  await expect(getButton(page, /^(Hazmat Operations|Paramedic)/)).toHaveText([/Hazmat.*30 days/]);
});

test('attendees chosen by station and across two searches are all saved', async ({
  openApp,
  admin,
}) => {
  const station = await createStation(admin.client, { name: 'Station 2' });
  for (const surname of ['Alder', 'Birch', 'Cedar']) {
    for (let index = 1; index <= 4; index++) {
      const stationId = surname === 'Cedar' ? station.id : null;
      await admin.client.request('post', '/members', {
        body: { name: `${surname} ${index}`, role: 'responder', stationId },
      });
    }
  }
  const page = await openApp(admin);
  await openTrainingTab(page, 'Sessions');
  await getText(page, 'No sessions yet').waitFor();

  await getButton(page, 'New session').click();
  await getField(page, 'Topic').fill('Ice rescue');
  await getField(page, 'Hours').fill('2.5');
  await getButton(page, 'Add').click();
  await page.getByRole('checkbox', { name: 'Station 2', exact: true }).click();
  for (const surname of ['Alder', 'Birch']) {
    await getField(page, 'Search').fill(surname);
    for (let index = 1; index <= 4; index++) {
      await page.getByRole('checkbox', { name: `${surname} ${index}` }).click();
    }
  }
  await pressSheetButton(page, 'Attendees', 'Done (12)');
  await getButton(page, 'Save session').click();
  await getText(page, '2.5 hours').waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Ice rescue.* 12 attended$/)).toBeVisible();
  expect((await fetchTrainingSessions(admin.client, { memberId: admin.member.id })).items).toEqual(
    [],
  );
});

test("editing and deleting a session change the attendee's hours", async ({ openApp, admin }) => {
  await recordSession(admin, { attendeeIds: [admin.member.id] });
  const page = await openApp(admin);
  await openTrainingTab(page, 'Hours');
  await getButton(page, /^Test Admin 2 hours/).click();

  await getButton(page, /^Ground ladders/).click();
  await chooseMenuAction(page, 'Edit session');
  await getField(page, 'Hours').fill('3,25');
  await getButton(page, 'Save changes').click();
  await getText(page, '3.25 hours').waitFor();
  await getButton(page, 'Back').click();
  await expect(getText(page, '3.25 of 216 target hours done')).toBeVisible();

  await getButton(page, /^Ground ladders/).click();
  await chooseMenuAction(page, 'Delete session');
  await pressSheetButton(page, 'Delete this session?', 'Delete session');
  await expect(getText(page, '0 of 216 target hours done')).toBeVisible();
});

test('an edited driver target applies once the member is marked as a driver', async ({
  openApp,
  admin,
}) => {
  const page = await openApp(admin);
  await openTrainingTab(page, 'Hours');

  await getButton(page, 'Edit targets').click();
  await getField(page, 'Driver').fill('20');
  await getButton(page, 'Save changes').click();
  await getButton(page, /^Test Admin 0 hours/).click();
  await expect(getText(page, '0 of 216 target hours done')).toBeVisible();
  await page.getByRole('switch', { name: /^Driver/ }).click();

  await expect(getText(page, '0 of 236 target hours done')).toBeVisible();
});

test('a renewal with a photo replaces the expired certification', async ({ openApp, admin }) => {
  await addCertification(admin, { expiresOn: getDateFromToday(-1) });
  const page = await openApp(admin);
  await openTrainingTab(page, 'Certifications');
  await page.getByRole('radio', { name: 'Expired 1' }).click();
  await getButton(page, /^EMT Basic/).click();

  await getButton(page, 'Renew').click();
  await choosePhotos(page);
  await getButton(page, /^View /).waitFor();
  await getButton(page, 'Save renewal').click();

  await expect(getText(page, 'Current')).toBeVisible();
  await expect(getButton(page, /^EMT Basic/)).toContainText('Renewed');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Nothing has expired')).toBeVisible();
  expect((await fetchCertifications(admin.client, {})).items).toMatchObject([
    { issuedOn: getDateFromToday(0), photoKey: expect.any(String) },
  ]);
});

test('an admin edits a certification and deletes it', async ({ openApp, admin }) => {
  await addCertification(admin, { expiresOn: getDateFromToday(10) });
  const page = await openApp(admin);
  await openTrainingTab(page, 'Certifications');
  await getButton(page, /^EMT Basic/).click();

  await chooseMenuAction(page, 'Edit certification');
  await getButton(page, 'Remove Expires').click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Renew').waitFor();
  await expect(getText(page, 'No expiry')).toBeVisible();

  await chooseMenuAction(page, 'Delete certification');
  await pressSheetButton(page, 'Delete this certification?', 'Delete certification');
  await expect(getText(page, 'No certifications yet')).toBeVisible();
});

test("a responder prints their own record and sees no other member's", async ({
  openApp,
  admin,
}) => {
  const responder = await createMember(admin, 'responder');
  await recordSession(admin, { attendeeIds: [responder.member.id] });
  await addCertification(admin, { memberId: responder.member.id, expiresOn: getDateFromToday(5) });
  let page = await openApp(responder, { path: `/members/${responder.member.id}` });
  await expect(getButton(page, /^EMT Basic/)).toContainText('5 days');
  await expect(getText(page, '2 of 216 target hours done')).toBeVisible();
  expect(await readSharedFile(page, () => getButton(page, 'Print transcript').click())).toContain(
    'Ground ladders',
  );

  page = await restartApp(page, `/members/${admin.member.id}`);
  await getText(page, 'Test Admin').first().waitFor();
  await expect(getButton(page, 'Print transcript')).toHaveCount(0);
  page = await restartApp(page, `/training/members/${admin.member.id}`);
  await expect(getText(page, 'No access')).toBeVisible();
});
