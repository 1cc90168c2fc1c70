import type { MediaSize } from '@/lib/media';

import type { ApiClient } from './client';

/** A file takes far longer than a JSON body on a weak signal. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** The request overrides for a route that answers with a page to print. */
export const HTML_RESPONSE = { responseType: 'text', timeout: TRANSFER_TIMEOUT_MS } as const;

/** The request overrides for a route that answers with a file. */
const FILE_RESPONSE = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS } as const;

export function uploadMedia(
  client: ApiClient,
  { key, file }: { key: string; file: Blob },
  onProgress?: (fraction: number) => void,
) {
  const body = new FormData();
  body.append('key', key);
  body.append('file', file);
  return client.request(
    'post',
    '/media',
    { body },
    {
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
    },
  );
}

export function fetchMedia(client: ApiClient, key: string, size: MediaSize) {
  const parts = { path: { key }, query: { size } };
  return client.request('get', '/media/{key}', parts, FILE_RESPONSE) as Promise<ArrayBuffer>;
}
