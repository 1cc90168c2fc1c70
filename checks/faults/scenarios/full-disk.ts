/** Fills the file system of `MEDIA_DIRECTORY`: a small tmpfs in the instance's mount namespace. */

import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { drawPng, uploadPng } from '@dev/images';
import { waitForImport } from '@dev/imports';
import { enableNeris } from '@dev/seed/neris';

import { downloadArchive, downloadList, EXPORT_LISTS } from '@/api/exports';
import { commitImport } from '@/api/imports';
import { fetchMedia } from '@/api/media';
import { downloadNerisArchive } from '@/api/neris';

import { createDeployment, type Deployment, startInstance } from '../../support/deployment';
import type { Environment } from '../../support/environment';
import { killProcess } from '../../support/processes';
import { uploadIncidentFile } from '../imports';
import { verifyInvariants } from '../invariants';
import { createWorkload } from '../workload';
import { Writer } from '../writer';

const DISK_BYTES = 8 * 1024 * 1024;
const MIN_WRITE_COUNT = 100;
const IMPORT_ROW_COUNT = 10;
const STORAGE_FULL = { status: 507, code: 'storage_full' };
const FILE_RESPONSE = { responseType: 'arraybuffer' } as const;

function startInstanceOnSmallDisk(deployment: Deployment, binaryPath: string) {
  const script = `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$MEDIA_DIRECTORY" && exec "$0"`;
  const binaryArguments = ['--map-root-user', '--mount', 'sh', '-c', script, binaryPath];
  return startInstance({ ...deployment, binaryPath: 'unshare', binaryArguments });
}

export async function checkFullDisk(environment: Environment) {
  const deployment = await createDeployment(environment, 'full_disk');
  const instance = await startInstanceOnSmallDisk(deployment, environment.binaryPath);
  const mediaDirectory = `/proc/${instance.process.pid}/root${deployment.mediaDirectory}`;
  const workload = await createWorkload(instance, { groupCount: 1, hasPhotos: false });
  const { admin, ledger } = workload;
  const { client } = admin;
  const writer = new Writer(client, admin.member.id, ledger);
  const storedKey = await writer.uploadPhoto();
  const { id: importId } = await uploadIncidentFile(client, IMPORT_ROW_COUNT);
  await enableNeris(admin);

  const fillerPath = path.join(mediaDirectory, 'filler');
  await assert.rejects(writeFile(fillerPath, Buffer.alloc(DISK_BYTES)), { code: 'ENOSPC' });

  const largePng = drawPng(1000, 1000, () => randomInt(0xffffff));
  await assert.rejects(uploadPng(client), STORAGE_FULL);
  await assert.rejects(uploadPng(client, largePng), STORAGE_FULL);
  await assert.rejects(uploadIncidentFile(client, IMPORT_ROW_COUNT), STORAGE_FULL);
  await assert.rejects(commitImport(client, importId), STORAGE_FULL);

  await workload.runUntil(() => ledger.writeCount >= MIN_WRITE_COUNT);
  await fetchMedia(client, storedKey, 'full');
  for (const list of EXPORT_LISTS) await downloadList(client, { list }, FILE_RESPONSE);
  await downloadArchive(client, FILE_RESPONSE);
  await downloadNerisArchive(client, { from: '2026-01-01', to: '2026-12-31' }, FILE_RESPONSE);

  await rm(fillerPath);
  await writer.uploadPhoto();
  await commitImport(client, importId);
  const { status, createdCount } = await waitForImport(client, importId);
  assert.deepEqual([status, createdCount], ['completed', IMPORT_ROW_COUNT]);

  await verifyInvariants(instance, workload, { ...deployment, mediaDirectory });
  await killProcess(instance.process);
  return { writeCount: ledger.writeCount };
}
