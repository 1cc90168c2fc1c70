import type { DateRange } from '@/lib/dates';

import type { ApiClient } from './client';
import { FILE_RESPONSE, HTML_RESPONSE } from './media';
import type { RequestOf } from './operations';
import type { SaveResponseGoalRequest } from './schema';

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
export async function fetchStatisticsCsv(client: ApiClient, query: CsvQuery) {
  const content: unknown = await client.request('get', '/statistics/csv', { query }, FILE_RESPONSE);
  return content as ArrayBuffer;
}

export function fetchResponseGoal(client: ApiClient) {
  return client.request('get', '/statistics/response-goal', {});
}

export function saveResponseGoal(client: ApiClient, body: SaveResponseGoalRequest) {
  return client.request('put', '/statistics/response-goal', { body });
}
