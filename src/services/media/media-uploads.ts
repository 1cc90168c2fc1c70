import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { uploadMedia } from '@/api/media';
import { deduplicateCalls } from '@/lib/deduplicate-calls';
import {
  classifyUploadError,
  isPermanentFailure,
  MAX_PHOTO_EDGE_PX,
  MissingFileError,
  type UploadFailure,
} from '@/lib/media';
import type { DepartmentScope } from '@/services/department';
import { createMediaUploadStore, type MediaUpload } from '@/stores/media-uploads';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { getCachedMediaPath, getUploadPath } from './media-paths';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Uploads photos one at a time, beside the sync queue, until the server acknowledges each. */
export function createMediaUploads(scope: DepartmentScope) {
  const { client, departmentId, syncQueue } = scope;
  const { files, images } = scope.device.adapters;
  const store = createMediaUploadStore(scope.storage);
  /** By key: `resizing` until the file is stored, and the fraction sent during an attempt. */
  const progressStore = createStore<Partial<Record<string, number | 'resizing'>>>(() => ({}));
  // Photos are resized in sequence, because each decoded one takes tens of megabytes.
  let resizeQueue = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isRunning = false;
  let isStopped = false;

  const findUpload = (key: string) => store.getState().uploads.find((other) => other.key === key);
  const findNextUpload = () =>
    store.getState().uploads.find(({ failure }) => !isPermanentFailure(failure));

  /** Removes the entry of `key`. A `replacement` goes last, so a failing photo blocks no other. */
  function replaceUpload(key: string, replacement?: MediaUpload) {
    // After sign-out, the stored uploads can belong to a new instance.
    if (isStopped) return;
    const others = store.getState().uploads.filter((other) => other.key !== key);
    store.setState({ uploads: replacement ? [...others, replacement] : others });
  }

  function recordFailure(key: string, failure: UploadFailure | undefined) {
    const upload = findUpload(key);
    if (!upload || !failure || isStopped) return;
    if (upload.failure !== failure) showToast(t(`media.failures.${failure}`), 'danger');
    replaceUpload(key, { key, failure });
  }

  async function storeResizedImage(key: string, sourceUri: string) {
    try {
      const resizedUri = await images.resizeImage(sourceUri, MAX_PHOTO_EDGE_PX);
      await files.documents.importFile(resizedUri, getUploadPath(key));
    } catch {
      recordFailure(key, 'invalidImage');
    }
    progressStore.setState({ [key]: undefined });
  }

  async function sendFile(key: string) {
    const stored = await files.documents.findFile(getUploadPath(key));
    if (!stored) throw new MissingFileError(`${getUploadPath(key)} does not exist`);
    const file = await files.createFormPart(stored, 'image/jpeg');
    await uploadMedia(client, { key, file }, (sent) => progressStore.setState({ [key]: sent }));
    if (isStopped) return;

    replaceUpload(key);
    syncQueue.resumeSending();
    // The cached copy only saves a download, so a failed move is not a failed upload.
    await files.cache
      .importFile(stored.uri, getCachedMediaPath(departmentId, key, 'full'))
      .catch(() => {});
  }

  const attemptUpload = deduplicateCalls(async (key: string) => {
    await resizeQueue;
    const upload = findUpload(key);
    if (!upload) return;
    if (isPermanentFailure(upload.failure)) throw new Error(`upload ${key}: ${upload.failure}`);
    try {
      progressStore.setState({ [key]: 0 });
      await sendFile(key);
    } catch (error) {
      recordFailure(key, classifyUploadError(error));
      throw error;
    } finally {
      progressStore.setState({ [key]: undefined });
    }
  });

  async function resumeUploads() {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(retryTimer);
    try {
      for (let next = findNextUpload(); next && !isStopped; next = findNextUpload()) {
        await attemptUpload(next.key);
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      }
    } catch {
      if (!isStopped) retryTimer = setTimeout(resumeUploads, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    isRunning = false;
  }

  void resumeUploads();

  return {
    store,
    progressStore,
    resumeUploads: () => void resumeUploads(),

    /** Queues the picked image at `sourceUri`, and returns the key that a record refers to it by. */
    addUpload(sourceUri: string): string {
      const key = randomUUID();
      progressStore.setState({ [key]: 'resizing' });
      replaceUpload(key, { key });
      resizeQueue = resizeQueue.then(() => storeResizedImage(key, sourceUri));
      void resumeUploads();
      return key;
    },

    /** No queued mutation may refer to `key`. */
    async cancelUpload(key: string) {
      replaceUpload(key);
      await resizeQueue;
      await files.documents.deleteFile(getUploadPath(key));
    },

    /** The `isReady` of a queued mutation that refers to `keys`. */
    areUploaded: (keys: readonly string[]) => !keys.some(findUpload),

    hasPermanentFailure: (keys: readonly string[]) =>
      keys.some((key) => isPermanentFailure(findUpload(key)?.failure)),

    /** Uploads `keys` now, for a direct save. It rejects with the first failure. */
    async waitForUploads(keys: readonly (string | null | undefined)[]) {
      for (const key of keys) if (key) await attemptUpload(key);
    },

    stopUploads() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
