import type { DateRange } from '@/lib/dates';

import type { ApiClient } from './client';
import type { DownloadOverrides } from './exports';
import type { RequestOf } from './operations';
import type { SaveResponseGoalRequest } from './schema';
import { HTML_RESPONSE } from './transfers';

export interface StatisticsScope extends DateRange {
  stationId?: string;
}

type CsvQuery = NonNullable<RequestOf<'get', '/statistics/csv'>['query']>;
export type StatisticsTable = NonNullable<CsvQuery['table']>;

export function fetchStatistics(client: ApiClient, query: StatisticsScope) {
  return client.request('get', '/statistics', { query });
}

export function fetchStatisticsOverview(client: ApiClient) {
  return client.request('get', '/statistics/overview', {});
}

export function fetchBoardReportHtml(client: ApiClient, query: StatisticsScope) {
  return client.request('get', '/statistics/print', { query }, HTML_RESPONSE);
}

/** Without `query.table`, the file has every table. */
export function downloadStatisticsCsv(
  client: ApiClient,
  query: CsvQuery,
  overrides: DownloadOverrides,
) {
  return client.request('get', '/statistics/csv', { query }, overrides);
}

export function fetchResponseGoal(client: ApiClient) {
  return client.request('get', '/statistics/response-goal', {});
}

export function saveResponseGoal(client: ApiClient, body: SaveResponseGoalRequest) {
  return client.request('put', '/statistics/response-goal', { body });
}
