import { type ApiMember, createMember } from '@dev/api-users';
import { addApparatus } from '@test/apparatus-records';
import { openIncident } from '@test/records';

import { fetchFleet } from '@/api/apparatus';
import { fetchOccupancies } from '@/api/occupancies';
import { createReport } from '@/api/reports';

import { getButton, openDepartmentRow } from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedFile } from './support/media';
import { navigateToPath } from './support/navigation';
import { seedRecords } from './support/seed-records';

async function createDraft(admin: ApiMember, author: ApiMember, address: string) {
  await createReport(author.client, { incidentId: (await openIncident(admin, { address })).id });
}

/** Returns each list's screen, and a value that only its file has among that screen's lists. */
async function seedLists(admin: ApiMember) {
  const user = await createMember(admin, 'responder', { name: 'Jo Lindqvist' });
  await seedRecords(admin, user);
  await createDraft(admin, admin, '1 Ash Court');
  await createDraft(admin, user, '2 Elm Court');
  const apparatusPath = `/apparatus/${(await fetchFleet(admin.client))[0]!.id}`;
  const occupancyPath = `/occupancies/${(await fetchOccupancies(admin.client, {})).items[0]!.id}`;

  return [
    { path: '/reports', tab: 'Review', expected: '230 Birch Way' },
    { path: '/reports', tab: 'My drafts', expected: '1 Ash Court' },
    { path: '/reports', tab: 'Others', expected: '2 Elm Court' },
    { path: '/reports', tab: 'No report', expected: '418 Alder Street' },
    { path: '/search', expected: '7 Pond Street' },
    { path: '/activity', expected: 'Jo Lindqvist' },
    { path: '/members', expected: 'Walt Hendricks' },
    { path: `/members/${user.member.id}/responses`, expected: 'respondedAt' },
    { path: '/invites', expected: 'kim@example.org' },
    { path: '/stations', expected: 'North' },
    { path: '/training', tab: 'Sessions', expected: 'Ground ladders' },
    { path: '/training', tab: 'Certifications', expected: 'EMT Basic' },
    { path: '/training', tab: 'Hours', expected: 'Walt Hendricks' },
    { path: apparatusPath, tab: 'Equipment', expected: 'Vent saw' },
    { path: apparatusPath, tab: 'Maintenance', expected: 'Pump test' },
    { path: apparatusPath, tab: 'Checks', expected: 'defectiveCount' },
    { path: apparatusPath, tab: 'Calls', expected: '15 Mill Road' },
    { path: apparatusPath, buttonIndex: 1, expected: 'reportedBy' },
    { path: '/occupancies', expected: '418 Alder Street' },
    { path: '/occupancies', tab: 'Follow-ups', expected: 'Rear exit blocked' },
    { path: occupancyPath, tab: 'Inspections', expected: 'Rear exit blocked' },
    { path: occupancyPath, tab: 'Incidents', expected: 'totalResponded' },
  ];
}

test("each list's export button shares that list", async ({ openApp, admin }) => {
  const lists = await seedLists(admin);
  const page = await openApp(admin, { reducedMotion: 'reduce' });
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  for (const { path, tab, buttonIndex = 0, expected } of lists) {
    await test.step(`${path} ${tab ?? ''}`, async () => {
      if (new URL(page.url()).pathname !== path) await navigateToPath(page, path);
      if (tab) await page.getByRole('tab', { name: tab }).click();
      const button = getButton(page, 'Export as CSV').nth(buttonIndex);

      expect(await readSharedFile(page, () => button.click())).toContain(expected);
    });
  }
});

test('a filtered list exports only its matching records', async ({ openApp, admin }) => {
  await addApparatus(admin, { unitNumber: 'Engine 1' });
  await addApparatus(admin, { unitNumber: 'Tanker 2', status: 'out_of_service' });
  const page = await openApp(admin);
  await openDepartmentRow(page, /^Apparatus/);
  await page.getByRole('radio', { name: /^Out of Service/ }).click();

  const csv = await readSharedFile(page, () => getButton(page, 'Export as CSV').click());

  expect(csv).toContain('Tanker 2');
  expect(csv).not.toContain('Engine 1');
});

test('the archive downloads as a ZIP file', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await openDepartmentRow(page, /^Import & Export/);
  await getButton(page, /^Export everything/).click();

  const archive = await readSharedFile(page, () => getButton(page, 'Download archive').click());

  expect(archive).toMatch(/^PK/);
  expect(archive).toContain('README.txt');
});
