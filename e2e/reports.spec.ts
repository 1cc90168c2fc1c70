import { createMember } from '@dev/api-users';
import { openIncident, setStatus } from '@test/records';

import { closeIncident, fetchIncident } from '@/api/incidents';
import { fetchReport } from '@/api/reports';

import { getButton, getField, getText, pickDate } from './support/actions';
import { expect, test } from './support/fixtures';

const NARRATIVE = 'Mattress fire in the rear bedroom, put out with one line.';

test('acceptance check 7: report time order', async ({ openApp, admin }) => {
  const { id } = await openIncident(admin, { openedAt: '2026-03-02T14:28:00-06:00' });
  const page = await openApp(admin);
  await page.goto(`/incidents/${id}`);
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
