import { Axios, type AxiosAdapter } from 'axios';

import {
  type DownloadRequest,
  DownloadStatusError,
  getSharedFilePath,
  SHARED_DIRECTORY,
  type StoredFile,
} from '@/adapters/files';
import type { ApiClient } from '@/api/client';
import type { DownloadOverrides } from '@/api/exports';
import type { ErrorCode } from '@/api/schema';
import type { DepartmentScope } from '@/services/department';

export const DOWNLOAD_MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  zip: 'application/zip',
};

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;

const ERROR_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  400: 'malformed_request',
  401: 'unauthenticated',
  403: 'permission_denied',
  404: 'not_found',
  422: 'validation_failed',
  429: 'rate_limited',
  500: 'internal_error',
};

export interface FileDownload {
  /** The file's name, without its extension. */
  baseName: string;
  extension: keyof typeof DOWNLOAD_MIME_TYPES;
  sendRequest: (client: ApiClient, overrides: DownloadOverrides) => Promise<unknown>;
}

/** Rebuilds the problem details, which the system's downloader discards. */
function buildProblemResponse({ status, message }: DownloadStatusError) {
  const code = ERROR_CODES_BY_STATUS[status] ?? 'service_unavailable';
  const headers = { 'content-type': 'application/problem+json' };
  return { status, headers, data: { status, code, detail: message } };
}

/**
 * Streams a response to a file, so that it never passes through memory. The request still goes
 * through the API client, which adds the credentials and refreshes an expired token.
 */
export async function downloadToFile(
  { client, device }: DepartmentScope,
  { baseName, extension, sendRequest }: FileDownload,
  { signal, onProgress }: Pick<DownloadRequest, 'signal' | 'onProgress'>,
): Promise<StoredFile> {
  const { cache } = device.adapters.files;
  const isArchive = extension === 'zip';
  const directory = `${SHARED_DIRECTORY}/${extension}`;
  const truncatedName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  const path = getSharedFilePath(`${truncatedName}.${extension}`, directory);

  const adapter: AxiosAdapter = async (config) => {
    const url = new Axios({}).getUri(config);
    const headers = { ...config.headers.toJSON(true) } as DownloadRequest['headers'];
    const request = { url, headers, signal, isBackground: isArchive, onProgress };
    try {
      const file = await cache.downloadFile(request, path);
      return { config, statusText: '', status: 200, headers: {}, data: file };
    } catch (error) {
      if (!(error instanceof DownloadStatusError)) throw error;
      if (error.status === 409) {
        // A 409 has several error codes, so the request is repeated to read its body.
        const response = await device.adapters.httpAdapter({ ...config, responseType: 'text' });
        if (response.status === 409) return response;
      }
      return { config, statusText: '', ...buildProblemResponse(error) };
    }
  };

  // An archive can take gigabytes, so the phone keeps only the latest.
  if (isArchive) await cache.deleteDirectory(directory);
  return (await sendRequest(client, { adapter, signal, responseType: 'stream' })) as StoredFile;
}
