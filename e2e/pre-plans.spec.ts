import { createMember } from '@dev/api-users';
import { drawPng } from '@dev/images';
import { addOccupancy, addPrePlan, HAZARDS, HYDRANT_NOTE } from '@test/occupancy-records';
import { openIncident } from '@test/records';

import {
  chooseMenuAction,
  getButton,
  getField,
  getText,
  pressSheetButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/media';

const FLOOR_PLAN_WIDTH = 1200;

test('an incident at a pre-planned address opens its floor plan for the first time offline', async ({
  openApp,
  admin,
}) => {
  const adminPage = await openApp(admin, { path: '/occupancies/new' });
  await getField(adminPage, 'Name').fill('Alder Hardware');
  await getField(adminPage, 'Address').fill('418 Alder Street');
  await getButton(adminPage, 'Save').click();
  await getButton(adminPage, 'Create pre-plan').click();
  await getField(adminPage, 'Hazards').fill(HAZARDS);
  await getField(adminPage, 'Hydrant location').fill(HYDRANT_NOTE);
  await adminPage.getByRole('switch', { name: /^NFPA 704/ }).click();
  await adminPage
    .getByRole('group', { name: 'Flammability' })
    .getByRole('radio', { name: '4' })
    .click();
  await choosePhotos(adminPage, [drawPng(FLOOR_PLAN_WIDTH, 900)]);
  await getButton(adminPage, 'View Floor plan').waitFor();
  await getButton(adminPage, 'Save pre-plan').click();
  await getText(adminPage, /^Updated .* by Test Admin$/).waitFor();
  await openIncident(admin, { address: '418 alder st.' });

  const page = await openApp(await createMember(admin, 'responder'));
  await getText(page, '418 alder st.').first().waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();
  // The text alone is 1 KB, so a larger size means that the floor plan is stored too.
  await getText(page, /^1 pre-plan · (?!1 KB)/).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, /418 alder st\./)
    .first()
    .click();

  const banner = getButton(page, /^Pre-plan: Alder Hardware/);
  await expect(banner).toBeInViewport();
  await expect(banner).toContainText(HAZARDS);
  await expect(banner).toContainText(HYDRANT_NOTE);
  await banner.click();
  await expect(page.getByRole('img', { name: /Flammability 4/ })).toBeVisible();
  await getButton(page, 'View Floor plan').click();
  await getButton(page, 'Zoom in').click();
  await expect(page.locator('img').last()).toHaveJSProperty('naturalWidth', FLOOR_PLAN_WIDTH);
});

test('an address with another street direction shows no pre-plan until a dispatcher links it', async ({
  openApp,
  admin,
}) => {
  const apartment = await addOccupancy(admin, { name: 'Upstairs', address: '418 Alder St, Apt 2' });
  await addPrePlan(admin, apartment.id, { hazards: 'Home oxygen' });
  await addPrePlan(admin, (await addOccupancy(admin)).id);
  const { id } = await openIncident(admin, { address: '418 N Alder Street' });
  const page = await openApp(await createMember(admin, 'dispatcher'), { path: `/incidents/${id}` });
  await getButton(page, 'More actions').waitFor();
  await expect(getButton(page, /^Pre-plan:/)).toHaveCount(0);

  await chooseMenuAction(page, 'Change occupancy');
  await page.getByRole('radio', { name: /Alder Hardware/ }).click();
  await pressSheetButton(page, 'Link to Alder Hardware?', 'Link occupancy');

  await expect(getButton(page, /^Pre-plan:/)).toContainText([HAZARDS, 'Home oxygen']);
});
