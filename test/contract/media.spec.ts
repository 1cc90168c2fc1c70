import { randomUUID } from 'node:crypto';

import { drawPng, uploadPng } from '@dev/images';

import { fetchMedia, uploadMedia } from '@/api/media';
import { createReport, saveReport } from '@/api/reports';

import { openIncident } from '../records';
import { expect, test } from './fixtures';

test('an uploaded image is served under its key', async ({ admin }) => {
  const key = await uploadPng(admin.client);

  expect((await fetchMedia(admin.client, key, 'thumbnail')).byteLength).toBeGreaterThan(0);
});

test('a repeated upload returns the same key', async ({ admin }) => {
  const upload = { key: randomUUID(), file: new File([drawPng(8, 8)], 'image.png') };
  await uploadMedia(admin.client, upload);

  expect(await uploadMedia(admin.client, upload)).toEqual({ key: upload.key });
});

test('a report cannot refer to a key that was never uploaded', async ({ admin }) => {
  const incidentId = (await openIncident(admin)).id;
  const { id, version } = await createReport(admin.client, { incidentId });

  await expect(
    saveReport(admin.client, id, { version, photoKeys: [randomUUID()] }),
  ).rejects.toMatchObject({ status: 422, fieldErrors: [{ code: 'unknown_reference' }] });
});
