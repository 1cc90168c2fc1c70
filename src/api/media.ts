import type { MediaSize } from '@/lib/media';

import type { ApiClient } from './client';
import { buildFormData, buildUploadOverrides, FILE_RESPONSE } from './transfers';

export function uploadMedia(
  client: ApiClient,
  { key, file }: { key: string; file: Blob },
  onProgress?: (fraction: number) => void,
) {
  const body = buildFormData({ key, file });
  return client.request('post', '/media', { body }, buildUploadOverrides(onProgress));
}

export function fetchMedia(client: ApiClient, key: string, size: MediaSize) {
  const parts = { path: { key }, query: { size } };
  return client.request('get', '/media/{key}', parts, FILE_RESPONSE) as Promise<ArrayBuffer>;
}
