import type { QueryClient } from '@tanstack/react-query';

import type { Incident, IncidentDetail, Report, ReportCounts, ReportListItem } from '@/api/schema';
import { mapPages, updateQueries } from '@/services/cached-rows';
import { incidentKeys } from '@/services/incidents/incident-cache';
import type { ReportDraft } from '@/stores/report-drafts';

export const reportKeys = {
  lists: ['reports', 'lists'],
  list: (name: string) => ['reports', 'lists', name],
  allRows: ['reports', 'lists', 'items'],
  rows: (listName: string) => ['reports', 'lists', 'items', listName],
  counts: ['reports', 'lists', 'counts'],
  detail: (id: string | undefined) => ['reports', 'detail', id],
  revisions: (id: string) => ['reports', 'lists', 'revisions', id],
  revision: (id: string, number: number) => ['reports', 'revision', id, number],
};

export function invalidateReportState(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: incidentKeys.all });
  void queryClient.invalidateQueries({ queryKey: reportKeys.lists });
}

/** The server counts the closed incidents that have no report and are not voided or imported. */
export function isCountedAsUnreported(
  queryClient: QueryClient,
  { incident, rejection }: ReportDraft,
) {
  // The incident can have been closed since the draft stored it.
  const inProgress = queryClient.getQueryData<Incident[]>(incidentKeys.inProgress) ?? [];
  const isClosed = !inProgress.some(({ id }) => id === incident.id);
  return isClosed && !rejection && !incident.voidedAt && !incident.isImported;
}

/** Adds the report just created for `draft` to the cached counts, whose refetch can fail. */
export function countCreatedReport(queryClient: QueryClient, draft: ReportDraft): void {
  const startedCount = isCountedAsUnreported(queryClient, draft) ? 1 : 0;
  updateQueries<ReportCounts>(
    queryClient,
    { queryKey: reportKeys.counts },
    (counts) =>
      counts && {
        ...counts,
        draftCount: counts.draftCount + 1,
        unreportedIncidentCount: Math.max(0, counts.unreportedIncidentCount - startedCount),
      },
  );
  void queryClient.invalidateQueries({ queryKey: reportKeys.counts });
}

/** Shows an incident's new report state at once, and refreshes every list that depends on it. */
export function cacheReportState(
  queryClient: QueryClient,
  incidentId: string,
  state: Pick<IncidentDetail, 'report' | 'reportStatus'>,
): void {
  const { reportStatus } = state;
  queryClient.setQueryData<IncidentDetail>(
    incidentKeys.detail(incidentId),
    (incident) => incident && { ...incident, ...state },
  );
  // The Reports tab groups its rows by status, so a row with the old one is in the wrong list.
  updateQueries(
    queryClient,
    { queryKey: reportKeys.allRows },
    mapPages<ReportListItem>((rows) =>
      rows.filter((row) => row.incidentId !== incidentId || row.status === reportStatus),
    ),
  );
  // This row stays cached, because an open editor may have no other copy of its incident.
  queryClient.setQueryData(
    incidentKeys.unreported,
    mapPages<Incident>((rows) =>
      rows.map((row) => (row.id === incidentId ? { ...row, reportStatus } : row)),
    ),
  );
  invalidateReportState(queryClient);
}

export function cacheReport(queryClient: QueryClient, report: Report): void {
  const { id, incidentId, status, authorId, author } = report;
  const queryKey = reportKeys.detail(id);
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, report);

  const incident = queryClient.getQueryData<IncidentDetail>(incidentKeys.detail(incidentId));
  if (incident?.reportStatus !== status || incident.report?.authorId !== authorId) {
    cacheReportState(queryClient, incidentId, {
      reportStatus: status,
      report: { id, authorId, authorName: author.name, isReadable: true },
    });
  }
}
