import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from './client';
import type { RequestOf } from './operations';

export const EXPORT_LISTS = [
  'incidents',
  'members',
  'apparatus',
  'training',
  'certifications',
  'occupancies',
  'inspections',
  'activity',
] as const;

export type ExportList = (typeof EXPORT_LISTS)[number];

/** A list, and the filters that its route takes. */
export type ListExport = {
  [List in ExportList]: { list: List; filters?: RequestOf<'get', `/exports/${List}`>['query'] };
}[ExportList];

/** The request overrides that send a response body to a file. */
export type DownloadOverrides = Pick<AxiosRequestConfig, 'adapter' | 'responseType' | 'signal'>;

export function downloadList(
  client: ApiClient,
  { list, filters }: ListExport,
  overrides: DownloadOverrides,
) {
  return client.request('get', `/exports/${list}`, { query: filters }, overrides);
}

export function downloadArchive(client: ApiClient, overrides: DownloadOverrides) {
  return client.request('get', '/exports/archive', {}, overrides);
}
