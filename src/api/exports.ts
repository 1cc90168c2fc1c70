import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from './client';
import type { RequestOf } from './operations';
import type { paths } from './schema';

export const EXPORT_LISTS = [
  'incidents',
  'members',
  'apparatus',
  'training',
  'training-hours',
  'certifications',
  'occupancies',
  'inspections',
  'follow-ups',
  'activity',
] as const;

export type ExportList = (typeof EXPORT_LISTS)[number];

type ExportName<Path> = Path extends `/exports/${infer Name}` ? Name : never;
type ListName = Exclude<ExportName<keyof paths>, 'archive'>;

/** A list, and the filters that its route takes. */
export type ListExport = {
  [List in ListName]: { list: List; filters?: RequestOf<'get', `/exports/${List}`>['query'] };
}[ListName];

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
