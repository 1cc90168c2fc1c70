import {
  type FilesAdapter,
  type FileStore,
  SHARED_DIRECTORY,
  type StoredFile,
} from '@/adapters/files';
import { fetchMedia } from '@/api/media';
import { deduplicateCalls } from '@/lib/deduplicate-calls';
import type { MediaSize } from '@/lib/media';
import type { DepartmentScope } from '@/services/department';

import {
  CACHED_MEDIA_DIRECTORY,
  getCachedMediaPath,
  getMediaFileName,
  getUploadPath,
  PINNED_MEDIA_DIRECTORY,
} from './media-paths';

/** Images load through the API client, which refreshes an expired token, and show from files. */
export function createMediaDownloads({ device, departmentId, client }: DepartmentScope) {
  const { documents, cache } = device.adapters.files;
  const pinnedDirectory = `${PINNED_MEDIA_DIRECTORY}/${departmentId}`;
  const getPinnedPath = (key: string) => `${pinnedDirectory}/${getMediaFileName(key)}`;
  let isStopped = false;

  async function downloadMedia(key: string, size: MediaSize, fileStore: FileStore, path: string) {
    const content = await fetchMedia(client, key, size);
    if (isStopped) throw new Error(`media ${key} arrived after sign-out`);
    return fileStore.writeFile(path, content);
  }

  async function findMedia(key: string, size: MediaSize): Promise<StoredFile | null> {
    return (
      (await cache.findFile(getCachedMediaPath(departmentId, key, size))) ??
      (await documents.findFile(getUploadPath(key))) ??
      (await documents.findFile(getPinnedPath(key))) ??
      cache.findFile(getCachedMediaPath(departmentId, key, 'full'))
    );
  }

  return {
    /** Returns the phone's copy of an image, and downloads one to the cache if it has none. */
    loadMedia: deduplicateCalls(
      async (key: string, size: MediaSize) =>
        (await findMedia(key, size)) ??
        downloadMedia(key, size, cache, getCachedMediaPath(departmentId, key, size)),
    ),

    /** Downloads the full image to durable storage, unless it is there already. */
    pinMedia: deduplicateCalls(
      async (key: string) =>
        (await documents.findFile(getPinnedPath(key))) ??
        downloadMedia(key, 'full', documents, getPinnedPath(key)),
    ),

    /** Deletes the department's pinned images, except those of `retainedKeys`. */
    async prunePinnedMedia(retainedKeys: readonly string[]) {
      const retainedNames = new Set(retainedKeys.map(getMediaFileName));
      for (const { name } of await documents.listFiles(pinnedDirectory)) {
        if (!retainedNames.has(name)) await documents.deleteFile(`${pinnedDirectory}/${name}`);
      }
    },

    stopDownloads() {
      isStopped = true;
    },
  };
}

/** Deletes every file that came from a server. Photos that are not uploaded yet stay. */
export async function deleteDownloads({ cache, documents }: FilesAdapter): Promise<void> {
  await Promise.all([
    cache.deleteDirectory(CACHED_MEDIA_DIRECTORY),
    cache.deleteDirectory(SHARED_DIRECTORY),
    documents.deleteDirectory(PINNED_MEDIA_DIRECTORY),
  ]);
}
