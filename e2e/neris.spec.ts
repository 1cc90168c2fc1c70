import { type ApiMember, createMember } from '@dev/api-users';
import { buildNerisSection, enableNeris } from '@dev/seed/neris';
import type { Page } from '@playwright/test';
import { openIncident } from '@test/records';
import { addSubmittedReport, NARRATIVE } from '@test/report-records';

import { closeIncident } from '@/api/incidents';
import { approveReport } from '@/api/reports';

import {
  chooseMenuAction,
  countTaps,
  getButton,
  getField,
  getText,
  pickDate,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedFile } from './support/media';
import { restartApp } from './support/navigation';
import { waitForReportStatus } from './support/reports';

const MAX_EXTRA_TAPS = 8;

function getCheckbox(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}

function getRadio(page: Page, label: string, name: string) {
  return page
    .getByRole('radiogroup', { name: label, exact: true })
    .getByRole('radio', { name, exact: true });
}

async function selectOption(page: Page, label: string, name: string) {
  await getButton(page, `${label}, Choose`).click();
  await page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
}

/** The section is complete only for an `address` that the demo has answers for. */
async function createSubmittedReport(admin: ApiMember, address: string) {
  const incident = await openIncident(admin, { address, openedAt: '2026-03-02T14:28:00-06:00' });
  await closeIncident(admin.client, incident.id, false);
  return addSubmittedReport(admin, incident.id, { neris: buildNerisSection(incident) });
}

test('an admin turns NERIS on and off', async ({ openApp, admin }) => {
  const page = await openApp(admin);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^NERIS Off/).click();
  await getField(page, 'Department NERIS ID').fill('1234');
  await getField(page, 'Default city').fill('Larch Hollow');
  await selectOption(page, 'Default state', 'Alaska');
  await getButton(page, 'Turn on NERIS').click();
  await expect(getText(page, /^Enter FD and 8 digits/)).toBeVisible();

  await getField(page, 'Department NERIS ID').fill('fd00000000');
  await getButton(page, 'Turn on NERIS').click();
  await getButton(page, 'NERIS On · FD00000000').click();
  await getButton(page, 'Turn off NERIS').click();
  await pressSheetButton(page, 'Turn off NERIS?', 'Turn off NERIS');

  await expect(getButton(page, 'Turn on NERIS')).toBeVisible();
});

test('a structure-fire report is completed, approved and exported', async ({ openApp, admin }) => {
  test.slow();
  await enableNeris(admin);
  const { id, number } = await openIncident(admin);
  await closeIncident(admin.client, id, false);
  let page = await openApp(admin, { path: `/incidents/${id}/report` });
  await getField(page, 'Narrative').fill(NARRATIVE);
  await getCheckbox(page, 'Room and contents fire').click();
  await getButton(page, /^Confirm \d/).click();
  await getRadio(page, 'Kind of place', 'Single-family house').click();
  await getCheckbox(page, 'Interior attack').click();

  await getButton(page, 'Floor of origin Building fire').click();
  await expect(getField(page, 'Floor of origin')).toBeInViewport();
  await getField(page, 'Floor of origin').pressSequentially('-1');
  await selectOption(page, 'Conditions on arrival', 'Smoke showing');
  await selectOption(page, 'Damage', 'Minor damage');
  await selectOption(page, 'Room of origin', 'Bedroom');
  await selectOption(page, 'Cause of the fire', 'Electrical');
  await selectOption(page, 'Water supply', 'Tank water');
  await selectOption(page, 'Needs investigation', 'No');
  await getRadio(page, 'Smoke alarm', 'Present').click();
  await getRadio(page, 'Smoke alarm in working order', 'Yes').click();
  await getRadio(page, 'Fire alarm system', 'Not present').click();
  await getRadio(page, 'CO, gas or heat detector', 'Not present').click();
  await getRadio(page, 'Sprinklers or other system', 'Not present').click();
  await expect(getText(page, 'NERIS section complete')).toBeVisible();
  await getButton(page, 'Submit').click();
  await getText(page, `Report ${number} submitted`).waitFor();
  await waitForReportStatus(admin, id, 'submitted');

  page = await restartApp(page, `/incidents/${id}/report`);
  await getButton(page, 'Approve').click();
  await pressSheetButton(page, /^Approve/, /^Approve/);
  const json = await readSharedFile(page, () => chooseMenuAction(page, 'Export for NERIS'));

  expect(JSON.parse(json)).toMatchObject({
    base: { department_neris_id: 'FD00000000', incident_number: number },
    incident_types: [{ type: 'FIRE||STRUCTURE_FIRE||ROOM_AND_CONTENTS_FIRE' }],
    fire_detail: { location_detail: { floor_of_origin: -1 } },
  });
});

test('a routine medical report takes at most eight extra taps', async ({ openApp, admin }) => {
  await enableNeris(admin);
  const { id } = await openIncident(admin, { type: 'ems' });
  const page = await openApp(await createMember(admin, 'responder'), {
    path: `/incidents/${id}/report`,
  });

  const tapCount = await countTaps(page, async () => {
    await getButton(page.getByRole('group', { name: 'Incident type' }), 'More').click();
    await page.getByRole('dialog').getByLabel('Search').click();
    await page.keyboard.type('fall');
    await getCheckbox(page, /^Fall /).click();
    await getButton(page, /^Confirm \d/).click();
    await getRadio(page, 'Kind of place', 'Single-family house').click();
    await getCheckbox(page, 'Assessed the patient').click();
    await getRadio(page, 'Care given', 'Assessed and treated').click();
  });

  await expect(getText(page, 'NERIS section complete')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_EXTRA_TAPS);
});

test('a false-alarm report takes at most eight extra taps', async ({ openApp, admin }) => {
  await enableNeris(admin);
  const { id } = await openIncident(admin);
  const page = await openApp(admin, { path: `/incidents/${id}/report` });

  const tapCount = await countTaps(page, async () => {
    await getButton(page.getByRole('group', { name: 'Incident type' }), 'More').click();
    await getCheckbox(page, /^False alarm, set off by accident/).click();
    await getButton(page, /^Confirm \d/).click();
    await getButton(page.getByRole('radiogroup', { name: 'Kind of place' }), 'More').click();
    await page.getByRole('dialog').getByLabel('Search').click();
    await page.keyboard.type('school');
    await page.getByRole('radio', { name: /^School, K to 12/ }).click();
    await getCheckbox(page, 'Investigated').click();
  });

  await expect(getText(page, 'NERIS section complete')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_EXTRA_TAPS);
});

test('a date range exports as a ZIP and explains each omission', async ({ openApp, admin }) => {
  await enableNeris(admin);
  for (const address of ['230 Birch Way', '418 Alder Street']) {
    const { id, version } = await createSubmittedReport(admin, address);
    await approveReport(admin.client, id, version);
  }
  await createSubmittedReport(admin, '7 Pond Street');
  const page = await openApp(admin, { path: '/neris' });
  await getButton(page, /^Export for NERIS/).click();
  await pickDate(page, 'To', '2026-03-31');
  await expect(getText(page, "To can't be before From.")).toBeVisible();
  await pickDate(page, 'From', '2026-03-01');

  await expect(getText(page, '1 report ready')).toBeVisible();
  await expect(getButton(page, /^7 Pond Street.*Not approved yet/)).toBeVisible();
  const archive = await readSharedFile(page, () => getButton(page, 'Export ZIP').click());
  expect(archive).toContain('neris-2026-0001.json');

  await getButton(page, /^418 Alder Street.*NERIS needs 3 answers/).click();
  await expect(page.getByRole('group', { name: 'NERIS checklist' })).toContainText('Kind of place');
});
