import { createMember } from '@dev/api-users';
import { drawPng } from '@dev/images';
import type { Page } from '@playwright/test';
import { openIncident, setStatus } from '@test/records';
import { addDraftReport, NARRATIVE } from '@test/report-records';

import { closeIncident, fetchIncident } from '@/api/incidents';
import { fetchReport } from '@/api/reports';

import {
  chooseMenuAction,
  getButton,
  getField,
  getText,
  pickDate,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { choosePhotos, readSharedFile } from './support/media';
import { restartApp } from './support/navigation';
import { waitForReportStatus } from './support/reports';

/** Opens the only row of the list named `listName` on the Reports tab. */
async function openListedReport(page: Page, listName: string) {
  await page.getByRole('tab', { name: `${listName} 1` }).click();
  await getButton(page, /418 Alder Street/).click();
}

test('acceptance check 7: report time order', async ({ openApp, admin }) => {
  const { id } = await openIncident(admin, { openedAt: '2026-03-02T14:28:00-06:00' });
  const page = await openApp(admin, { path: `/incidents/${id}` });
  await getButton(page, /Write report/).click();
  await getField(page, 'Narrative').fill(NARRATIVE);

  await pickDate(page, 'En route', '2026-03-02T14:34');
  await pickDate(page, 'On scene', '2026-03-02T14:30');
  await getButton(page, 'Submit').click();

  await expect(getText(page, "On scene can't be before en route (14:34).")).toBeInViewport();
  await getText(page, 'Draft · saved').waitFor();
  expect((await fetchIncident(admin.client, id)).reportStatus).toBe('draft');
});

test('a responder submits a report prefilled from the timeline', async ({ openApp, admin }) => {
  const responder = await createMember(admin, 'responder');
  const { id } = await openIncident(admin);
  await setStatus(responder, id, 'on_scene');
  const { timeline } = await closeIncident(admin.client, id, true);
  const page = await openApp(responder);
  await getButton(page, /418 Alder Street/).click();

  await getButton(page, /Write report/).click();
  await getField(page, 'Narrative').fill(NARRATIVE);
  await getField(page, 'Property loss').fill('$1,500.50');
  await getButton(page, 'Submit').click();

  await expect(getText(page, 'Submitted · Test responder')).toBeVisible();
  await waitForReportStatus(admin, id, 'submitted');
  await expect(getText(page, 'Waiting to send')).toHaveCount(0);
  const { report } = await fetchIncident(admin.client, id);
  expect(await fetchReport(admin.client, report!.id)).toMatchObject({
    status: 'submitted',
    narrative: NARRATIVE,
    propertyLoss: 1500.5,
    onSceneAt: timeline[0]!.occurredAt,
    personnelIds: [responder.member.id],
  });
});

test('a report is written, submitted, returned, fixed, approved, amended and printed', async ({
  openApp,
  admin,
}) => {
  test.slow();
  const { id, number } = await openIncident(admin);
  await closeIncident(admin.client, id, false);
  let authorPage = await openApp(await createMember(admin, 'responder'), { path: '/reports' });
  await openListedReport(authorPage, 'No report');
  await getField(authorPage, 'Narrative').fill(NARRATIVE);
  await choosePhotos(authorPage);
  await getButton(authorPage, 'View photo 1').waitFor();
  await getButton(authorPage, 'Submit').click();
  await getText(authorPage, `Report ${number} submitted`).waitFor();
  await waitForReportStatus(admin, id, 'submitted');

  let reviewerPage = await openApp(admin, { path: '/reports' });
  await expect(reviewerPage.getByRole('tab', { name: /Reports/ })).toContainText('1');
  await openListedReport(reviewerPage, 'Review');
  await expect(getButton(reviewerPage, 'View photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
  await getButton(reviewerPage, 'Return').click();
  await getField(reviewerPage, 'What needs to change?').fill('Add the actions taken.');
  await getButton(reviewerPage, 'Return to author').click();
  await getText(reviewerPage, 'Returned to Test responder').waitFor();

  authorPage = await restartApp(authorPage, '/reports');
  await openListedReport(authorPage, 'My drafts');
  await expect(getText(authorPage, 'Add the actions taken.')).toBeInViewport();
  await getField(authorPage, 'Actions taken').fill('Ventilated the second floor.');
  await getButton(authorPage, 'Submit').click();
  await getText(authorPage, `Report ${number} submitted`).waitFor();
  await waitForReportStatus(admin, id, 'submitted');

  reviewerPage = await restartApp(reviewerPage, '/reports');
  await openListedReport(reviewerPage, 'Review');
  await getText(reviewerPage, 'Ventilated the second floor.').waitFor();
  await getButton(reviewerPage, 'Approve').click();
  await pressSheetButton(reviewerPage, 'Approve this report?', 'Approve report');

  await chooseMenuAction(reviewerPage, 'Amend report');
  await getField(reviewerPage, 'Reason for the amendment').fill("Adjuster's figure");
  await getButton(reviewerPage, 'Start amendment').click();
  await getField(reviewerPage, 'Property loss').fill('3150');
  await getButton(reviewerPage, 'Submit').click();
  await getButton(reviewerPage, /418 Alder Street.*Amendment/).click();
  await getButton(reviewerPage, 'Approve').click();
  await pressSheetButton(reviewerPage, 'Approve this report?', 'Approve report');

  await getButton(reviewerPage, 'Print or share').click();
  const html = await readSharedFile(reviewerPage, () =>
    pressSheetButton(reviewerPage, 'Print or share', 'Create PDF'),
  );
  expect(html).toContain(NARRATIVE);
  expect(html).toContain('$3,150.00');

  await chooseMenuAction(reviewerPage, 'Revisions');
  await getButton(reviewerPage, /Revision 1/).click();
  await expect(getText(reviewerPage, 'Unknown')).toBeVisible();
  reviewerPage = await restartApp(reviewerPage, `/incidents/${id}`);
  await expect(getText(reviewerPage, 'Reported')).toBeVisible();
});

test('a conflict between two phones loses neither text', async ({ openApp, admin }) => {
  const responder = await createMember(admin, 'responder');
  const { id, incidentId } = await addDraftReport(responder, (await openIncident(admin)).id);
  const fetchNarrative = async () => (await fetchReport(admin.client, id)).narrative;
  const path = `/incidents/${incidentId}/report`;
  const firstPage = await openApp(admin, { path });
  const secondPage = await openApp(responder, { path });
  for (const page of [firstPage, secondPage]) {
    await expect(getField(page, 'Narrative')).toHaveValue(NARRATIVE);
  }

  await secondPage.context().setOffline(true);
  await getField(secondPage, 'Narrative').fill('From the second phone.');
  await getField(firstPage, 'Narrative').fill('From the first phone.');
  await expect.poll(fetchNarrative).toBe('From the first phone.');
  await secondPage.context().setOffline(false);

  await expect(getText(secondPage, 'Updated elsewhere — reload')).toBeVisible();
  await getButton(secondPage, 'Reload').click();
  await expect(getField(secondPage, 'Narrative')).toHaveValue('From the first phone.');
  await expect(getText(secondPage, 'From the second phone.')).toBeInViewport();

  await getButton(secondPage, 'Add to report').click();
  await expect.poll(fetchNarrative).toBe('From the first phone.\n\nFrom the second phone.');
});

test('an EMS report prints without its narrative unless it is switched on', async ({
  openApp,
  admin,
}) => {
  const { incidentId } = await addDraftReport(
    admin,
    (await openIncident(admin, { type: 'ems' })).id,
  );
  const page = await openApp(admin, { path: `/incidents/${incidentId}/report` });
  const createPdf = () => pressSheetButton(page, 'Print or share', 'Create PDF');

  await chooseMenuAction(page, 'Print or share');
  expect(await readSharedFile(page, createPdf)).not.toContain(NARRATIVE);

  await chooseMenuAction(page, 'Print or share');
  await page.getByRole('switch', { name: /Include narrative/ }).click();
  expect(await readSharedFile(page, createPdf)).toContain(NARRATIVE);
});

test('a draft is reassigned, and its new author discards it', async ({ openApp, admin }) => {
  const responder = await createMember(admin, 'responder');
  const { incidentId } = await addDraftReport(responder, (await openIncident(admin)).id);
  const formerAuthorPage = await openApp(responder, { path: '/reports' });
  await openListedReport(formerAuthorPage, 'My drafts');

  await chooseMenuAction(formerAuthorPage, 'Reassign author');
  await formerAuthorPage.getByRole('radio', { name: /Test Admin/ }).click();
  await pressSheetButton(formerAuthorPage, 'Make Test Admin the author?', 'Reassign');
  await expect(getText(formerAuthorPage, 'No drafts')).toBeVisible();

  const newAuthorPage = await openApp(admin, { path: '/reports' });
  await openListedReport(newAuthorPage, 'My drafts');
  await chooseMenuAction(newAuthorPage, 'Discard draft');
  await pressSheetButton(newAuthorPage, 'Discard this draft?', 'Discard draft');
  await expect(getText(newAuthorPage, 'No drafts')).toBeVisible();
  await waitForReportStatus(admin, incidentId, 'none');
});

test('an unsent photo survives a restart, and uploads at 1600 px', async ({ openApp, admin }) => {
  const { id, incidentId } = await addDraftReport(admin, (await openIncident(admin)).id);
  let page = await openApp(admin, { path: `/incidents/${incidentId}/report` });
  await page.context().route('**/media', (route) => route.abort());
  await choosePhotos(page, [drawPng(2000, 1000)]);
  const getImage = () => getButton(page, 'View photo 1').locator('img');
  await getImage().waitFor();

  page = await restartApp(page, `/incidents/${incidentId}/report`);
  await expect(getImage()).toHaveJSProperty('naturalWidth', 1600);
  await page.context().unroute('**/media');

  await expect.poll(async () => (await fetchReport(admin.client, id)).photoKeys).toHaveLength(1);
});

test('a file that is not an image blocks Submit until it is removed', async ({
  openApp,
  admin,
}) => {
  const { incidentId, incident } = await addDraftReport(admin, (await openIncident(admin)).id);
  const page = await openApp(admin, { path: `/incidents/${incidentId}/report` });

  await choosePhotos(page, [Buffer.from('not an image')]);
  await getText(page, 'Failed').waitFor();
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Remove the photos that failed, then submit.')).toBeInViewport();

  await getButton(page, 'Remove photo 1').click();
  await pressSheetButton(page, 'Remove this photo?', 'Remove');
  await getButton(page, 'Submit').click();
  await expect(getText(page, `Report ${incident.number} submitted`)).toBeVisible();
});

test("a report shows the department's date and time on a phone in another zone", async ({
  openApp,
  admin,
}) => {
  const { id, number } = await openIncident(admin, { openedAt: '2026-03-02T23:30:00-06:00' });
  let page = await openApp(admin, { path: `/incidents/${id}/report`, timezoneId: 'Asia/Tokyo' });
  await getField(page, 'Narrative').fill(NARRATIVE);
  await pickDate(page, 'Cleared', '2026-03-03T00:20');
  await getButton(page, 'Submit').click();
  await getText(page, `Report ${number} submitted`).waitFor();
  await waitForReportStatus(admin, id, 'submitted');

  page = await restartApp(page, `/incidents/${id}/report`);

  await expect(getText(page, 'Mar 2, 2026, 23:30')).toBeVisible();
  await expect(getText(page, 'Mar 3, 00:20')).toBeVisible();
});
