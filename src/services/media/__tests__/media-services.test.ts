import { addMediaRoutes } from '@test/fake-server/media';
import { throwProblem } from '@test/fake-server/responses';
import { advanceTime, createTestDepartment } from '@test/render-app';

import { fetchMedia } from '@/api/media';
import { NetworkError } from '@/lib/errors';

const SYNC_DURATION_MS = 20_000;

async function createSignedInPhone() {
  const { server, admin, phone } = await createTestDepartment();
  await phone.signIn(admin);
  const getDepartment = async () =>
    (await phone.getAccount()).getDepartment(admin.member.departmentId);

  async function addPhotos(count) {
    phone.images.pickedCount = count;
    const { mediaUploads } = await getDepartment();
    const keys = (await phone.images.pickImages()).map(mediaUploads.addUpload);
    await advanceTime();
    return keys;
  }

  async function countStoredPhotos(keys) {
    await advanceTime(SYNC_DURATION_MS);
    const results = await Promise.allSettled(
      keys.map((key) => fetchMedia(admin.client, key, 'full')),
    );
    return results.filter(({ status }) => status === 'fulfilled').length;
  }
  return { server, admin, phone, getDepartment, addPhotos, countStoredPhotos };
}

test('three photos attached offline upload after a restart and a cleared cache directory', async () => {
  const { phone, getDepartment, addPhotos, countStoredPhotos } = await createSignedInPhone();
  phone.setConnected(false);
  const keys = await addPhotos(3);

  phone.killApp();
  phone.files.clearDirectory('cache');
  await getDepartment();
  phone.setConnected(true);

  expect(await countStoredPhotos(keys)).toBe(3);
  expect(phone.files.listUris('documents')).toEqual([]);
});

test('a missing file blocks no other upload', async () => {
  const { phone, addPhotos, countStoredPhotos } = await createSignedInPhone();
  phone.setConnected(false);
  const keys = await addPhotos(3);

  await phone.files.documents.deleteFile(`uploads/${keys[0]}.jpg`);
  phone.setConnected(true);

  expect(await countStoredPhotos(keys)).toBe(2);
});

test('an upload refused with 507 is reported, and succeeds once the server has space', async () => {
  const { server, getDepartment, addPhotos, countStoredPhotos } = await createSignedInPhone();
  server.router.addRoute('post', '/media', () => throwProblem(507, 'storage_full'));
  const [key] = await addPhotos(1);
  const { uploads } = (await getDepartment()).mediaUploads.store.getState();

  addMediaRoutes(server.router);

  expect(uploads).toEqual([{ key, failure: 'storageFull' }]);
  expect(await countStoredPhotos([key])).toBe(1);
});

test('waitForUploads rejects while offline', async () => {
  const { phone, getDepartment, addPhotos } = await createSignedInPhone();
  phone.setConnected(false);
  const keys = await addPhotos(1);

  const { mediaUploads } = await getDepartment();

  await expect(mediaUploads.waitForUploads(keys)).rejects.toBeInstanceOf(NetworkError);
});

test('an image loads after the access token has expired', async () => {
  const { phone, getDepartment, addPhotos } = await createSignedInPhone();
  const [key] = await addPhotos(1);
  phone.files.clearDirectory('cache');

  (await phone.getAccount()).credentials.store.setState({ accessToken: 'expired' });

  const { mediaDownloads } = await getDepartment();
  expect(await mediaDownloads.loadMedia(key, 'thumbnail')).toMatchObject({ sizeBytes: 64 });
});

test('a pinned image loads offline until it is pruned', async () => {
  const { phone, getDepartment, addPhotos } = await createSignedInPhone();
  const [retainedKey, prunedKey] = await addPhotos(2);
  const { pinMedia, prunePinnedMedia, loadMedia } = (await getDepartment()).mediaDownloads;
  await Promise.all([pinMedia(retainedKey), pinMedia(prunedKey)]);
  phone.files.clearDirectory('cache');
  phone.setConnected(false);

  await prunePinnedMedia([retainedKey]);

  await expect(loadMedia(retainedKey, 'full')).resolves.toMatchObject({ sizeBytes: 64 });
  await expect(loadMedia(prunedKey, 'full')).rejects.toBeInstanceOf(NetworkError);
});

test('sign-out deletes cached and pinned images, and keeps a pending photo', async () => {
  const { phone, getDepartment, addPhotos } = await createSignedInPhone();
  const [uploadedKey] = await addPhotos(1);
  await (await getDepartment()).mediaDownloads.pinMedia(uploadedKey);
  phone.setConnected(false);
  const [pendingKey] = await addPhotos(1);

  await (await phone.loadServices()).session.signOut();

  expect([...phone.files.contentsByUri.keys()]).toEqual([`documents/uploads/${pendingKey}.jpg`]);
});

test("an image request bypasses the system's HTTP cache, which sign-out cannot clear", async () => {
  const { server, getDepartment, addPhotos } = await createSignedInPhone();
  const [key] = await addPhotos(1);
  server.interceptor = jest.fn(server.interceptor);

  await (await getDepartment()).mediaDownloads.pinMedia(key);

  expect(server.interceptor.mock.lastCall[0].headers.get('Cache-Control')).toBe('no-store');
});
