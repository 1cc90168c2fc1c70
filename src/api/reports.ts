import type { ApiClient } from './client';
import type { PageRequest } from './pagination';
import type {
  AmendReportRequest,
  CreateReportRequest,
  ReassignReportRequest,
  ReturnReportRequest,
  SaveReportRequest,
} from './schema';
import { HTML_RESPONSE } from './transfers';

interface ReportPrintOptions {
  includeNarrative: boolean;
  includePhotos: boolean;
  revision?: number;
}

export function fetchReport(client: ApiClient, id: string) {
  return client.request('get', '/reports/{id}', { path: { id } });
}

export function createReport(client: ApiClient, body: CreateReportRequest) {
  return client.request('post', '/reports', { body });
}

export function saveReport(client: ApiClient, id: string, body: SaveReportRequest) {
  return client.request('put', '/reports/{id}', { path: { id }, body });
}

export function submitReport(client: ApiClient, id: string, version: number) {
  return client.request('post', '/reports/{id}/submit', { path: { id }, body: { version } });
}

export function approveReport(client: ApiClient, id: string, version: number) {
  return client.request('post', '/reports/{id}/approve', { path: { id }, body: { version } });
}

export function returnReport(client: ApiClient, id: string, body: ReturnReportRequest) {
  return client.request('post', '/reports/{id}/return', { path: { id }, body });
}

export function amendReport(client: ApiClient, id: string, body: AmendReportRequest) {
  return client.request('post', '/reports/{id}/amend', { path: { id }, body });
}

export function reassignReport(client: ApiClient, id: string, body: ReassignReportRequest) {
  return client.request('post', '/reports/{id}/reassign', { path: { id }, body });
}

export function discardReport(client: ApiClient, id: string, version: number) {
  return client.request('post', '/reports/{id}/discard', { path: { id }, body: { version } });
}

export function fetchReportCounts(client: ApiClient) {
  return client.request('get', '/reports/counts', {});
}

export function fetchDraftReports(client: ApiClient, query: PageRequest) {
  return client.request('get', '/reports/drafts', { query });
}

export function fetchOtherDraftReports(client: ApiClient, query: PageRequest) {
  return client.request('get', '/reports/other-drafts', { query });
}

export function fetchReportsAwaitingReview(client: ApiClient, query: PageRequest) {
  return client.request('get', '/reports/awaiting-review', { query });
}

export function fetchUnreportedIncidents(client: ApiClient, query: PageRequest) {
  return client.request('get', '/reports/unreported-incidents', { query });
}

export function fetchReportRevisions(client: ApiClient, id: string, query: PageRequest) {
  return client.request('get', '/reports/{id}/revisions', { path: { id }, query });
}

export function fetchReportRevision(client: ApiClient, id: string, number: number) {
  return client.request('get', '/reports/{id}/revisions/{number}', { path: { id, number } });
}

export function fetchReportHtml(client: ApiClient, id: string, query: ReportPrintOptions) {
  return client.request('get', '/reports/{id}/print', { path: { id }, query }, HTML_RESPONSE);
}
