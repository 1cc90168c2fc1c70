/** Request options for bodies that are not JSON. */

import type { AxiosRequestConfig } from 'axios';

/** A file takes far longer than a JSON body on a slow network. */
const TRANSFER_TIMEOUT_MS = 120_000;

/** The request overrides for a route that answers with a page to print. */
export const HTML_RESPONSE = { responseType: 'text', timeout: TRANSFER_TIMEOUT_MS } as const;

/** The request overrides for a route that answers with a file. */
export const FILE_RESPONSE = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS } as const;

export function buildFormData(fields: Record<string, string | Blob>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  return formData;
}

export function buildUploadOverrides(onProgress?: (fraction: number) => void) {
  return {
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
  } satisfies AxiosRequestConfig;
}
