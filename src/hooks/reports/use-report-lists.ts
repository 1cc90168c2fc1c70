import { type QueryClient, useQuery } from '@tanstack/react-query';

import {
  fetchDraftReports,
  fetchOtherDraftReports,
  fetchReportCounts,
  fetchReportsAwaitingReview,
  fetchUnreportedIncidents,
} from '@/api/reports';
import type { Incident, ReportListItem } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { SLOW_POLL_INTERVAL_MS, useIsStartingUp, usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { type ReportRow, toReportRow } from '@/lib/reports';
import { incidentKeys } from '@/services/incidents/incident-cache';
import { reportKeys } from '@/services/reports/report-cache';
import type { ReportDraft } from '@/stores/report-drafts';

import { useDirtyDraftIncidents, useUncreatedDraftCount } from './use-report-drafts';

const LIST_FETCHERS = {
  review: fetchReportsAwaitingReview,
  drafts: fetchDraftReports,
  unreported: fetchUnreportedIncidents,
  otherDrafts: fetchOtherDraftReports,
};

export type ReportListName = keyof typeof LIST_FETCHERS;

/** Moves each incident whose draft is only on this phone from `unreported` to the top of `drafts`. */
export function useReportList(name: ReportListName) {
  const { client } = useDepartmentServices();
  const query = usePagedQuery<ReportListItem | Incident>({
    // As a list of incidents, `unreported` gives the editor its incident while offline.
    queryKey: name === 'unreported' ? incidentKeys.unreported : reportKeys.rows(name),
    fetchPage: (request) => LIST_FETCHERS[name](client, request),
  });
  const rows = query.data?.map(toReportRow);
  const draftIncidents = useDirtyDraftIncidents();

  if (name === 'unreported') {
    const data = rows?.filter(
      (row) => row.status === 'none' && !draftIncidents.some(({ id }) => id === row.id),
    );
    return { ...query, data };
  }
  const localRows = draftIncidents
    .filter((incident) => name === 'drafts' && !rows?.some(({ id }) => id === incident.id))
    .map((incident): ReportRow => ({ ...incident, status: 'draft' }));

  return { ...query, data: localRows.length === 0 ? rows : [...localRows, ...(rows ?? [])] };
}

/** A draft's incident is not in the count while in progress, if imported, or after a rejection. */
function isCountedAsUnreported(queryClient: QueryClient, draft: ReportDraft): boolean {
  const { id } = draft.incident;
  const inProgress = queryClient.getQueryData<Incident[]>(incidentKeys.inProgress) ?? [];
  const detail = queryClient.getQueryData<Incident>(incidentKeys.detail(id));
  return !draft.rejection && !detail?.isImported && !inProgress.some((other) => other.id === id);
}

export function useReportCounts(pollIntervalMs?: number): Record<ReportListName, number> {
  const { client, queryClient } = useDepartmentServices();
  const { data } = useQuery({
    queryKey: reportKeys.counts,
    queryFn: () => fetchReportCounts(client),
    enabled: !useIsStartingUp(),
    ...usePolling(pollIntervalMs),
  });
  const startedCount = useUncreatedDraftCount((draft) => isCountedAsUnreported(queryClient, draft));
  return {
    review: data?.awaitingReviewCount ?? 0,
    drafts: (data?.draftCount ?? 0) + useUncreatedDraftCount(),
    unreported: Math.max(0, (data?.unreportedIncidentCount ?? 0) - startedCount),
    otherDrafts: data?.otherDraftCount ?? 0,
  };
}

/** Returns the number of reports that wait for this member to write or to review them. */
export function useReportBadgeCount(): number {
  const { drafts, review } = useReportCounts(SLOW_POLL_INTERVAL_MS);
  return drafts + review;
}
