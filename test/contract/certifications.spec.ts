import { type ApiServer, createAdmin, createMember } from '@dev/api-users';

import {
  fetchCertification,
  fetchCertificationCounts,
  fetchCertifications,
} from '@/api/certifications';

import { addCertification, getDateFromToday } from '../training-records';
import { expect, test } from './fixtures';

/** At every instant, the date in at least one of these zones differs from the date in UTC. */
const EXTREME_TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];

/** Returns an admin, in such a zone, with a certification at each boundary of the expiry states. */
async function createBoundaryCertifications(server: ApiServer) {
  const timeZone = EXTREME_TIME_ZONES.find(
    (zone) => getDateFromToday(0, zone) !== getDateFromToday(0, 'UTC'),
  );
  const admin = await createAdmin(server, { timeZone });
  await addCertification(admin);
  for (const dayCount of [61, 60, 0, -1]) {
    await addCertification(admin, { expiresOn: getDateFromToday(dayCount, timeZone) });
  }
  return admin;
}

test("expiry follows the department's date where that differs from UTC's", async ({ server }) => {
  const { client } = await createBoundaryCertifications(server);

  expect((await fetchCertifications(client, {})).items).toMatchObject([
    { daysUntilExpiry: -1, expiryState: 'expired' },
    { daysUntilExpiry: 0, expiryState: 'expiring' },
    { daysUntilExpiry: 60, expiryState: 'expiring' },
    { daysUntilExpiry: 61, expiryState: 'valid' },
    { daysUntilExpiry: null, expiryState: 'valid' },
  ]);
});

test('the expiring filter covers 0 to 60 days', async ({ server }) => {
  const { client } = await createBoundaryCertifications(server);

  expect((await fetchCertifications(client, { expiry: 'expiring' })).items).toMatchObject([
    { daysUntilExpiry: 0 },
    { daysUntilExpiry: 60 },
  ]);
});

test('the counts follow the expiry states', async ({ server }) => {
  const { client } = await createBoundaryCertifications(server);

  expect(await fetchCertificationCounts(client)).toEqual({
    totalCount: 5,
    expiringCount: 2,
    expiredCount: 1,
  });
});

test('an expiry before the issue date is a field error', async ({ admin }) => {
  await expect(
    addCertification(admin, { issuedOn: '2026-05-02', expiresOn: '2026-05-01' }),
  ).rejects.toMatchObject({
    status: 422,
    fieldErrors: [{ field: 'expiresOn' }],
  });
});

test("a responder cannot read another member's certification", async ({ admin }) => {
  const { id } = await addCertification(admin);
  const { client } = await createMember(admin, 'responder');

  expect((await fetchCertifications(client, {})).items).toEqual([]);
  await expect(fetchCertification(client, id)).rejects.toMatchObject({ status: 403 });
});
