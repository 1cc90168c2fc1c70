import { useQuery } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { Page, PageRequest } from '@/api/pagination';
import {
  fetchDraftReports,
  fetchOtherDraftReports,
  fetchReportCounts,
  fetchReportsAwaitingReview,
  fetchUnreportedIncidents,
} from '@/api/reports';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { SLOW_POLL_INTERVAL_MS, useIsStartingUp, usePolling } from '@/hooks/common/use-polling';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { type ReportRow, toIncidentReference, toReportRow } from '@/lib/reports';
import { reportKeys } from '@/services/reports/report-cache';

import { useDirtyDraftIncidents, useUncreatedDraftCount } from './use-report-drafts';

export type ReportListName = 'review' | 'drafts' | 'unreported' | 'otherDrafts';

const REPORT_FETCHERS = {
  review: fetchReportsAwaitingReview,
  drafts: fetchDraftReports,
  otherDrafts: fetchOtherDraftReports,
};

async function fetchRows(
  client: ApiClient,
  name: ReportListName,
  request: PageRequest,
): Promise<Page<ReportRow>> {
  if (name === 'unreported') {
    const page = await fetchUnreportedIncidents(client, request);
    return {
      ...page,
      items: page.items.map((incident) => ({ ...toIncidentReference(incident), status: 'none' })),
    };
  }
  const page = await REPORT_FETCHERS[name](client, request);
  return { ...page, items: page.items.map(toReportRow) };
}

/** `drafts` starts with the drafts on this phone that the server's list lacks. */
export function useReportList(name: ReportListName) {
  const { client } = useDepartmentServices();
  const query = usePagedQuery({
    queryKey: reportKeys.list(name),
    fetchPage: (request) => fetchRows(client, name, request),
  });
  const localRows = useDirtyDraftIncidents()
    .filter((incident) => name === 'drafts' && !query.data?.some(({ id }) => id === incident.id))
    .map((incident): ReportRow => ({ ...incident, status: 'draft' }));

  return localRows.length === 0 ? query : { ...query, data: [...localRows, ...(query.data ?? [])] };
}

export function useReportCounts(pollIntervalMs?: number): Record<ReportListName, number> {
  const { client } = useDepartmentServices();
  const { data } = useQuery({
    queryKey: reportKeys.counts,
    queryFn: () => fetchReportCounts(client),
    enabled: !useIsStartingUp(),
    ...usePolling(pollIntervalMs),
  });
  return {
    review: data?.awaitingReviewCount ?? 0,
    drafts: (data?.draftCount ?? 0) + useUncreatedDraftCount(),
    unreported: data?.unreportedIncidentCount ?? 0,
    otherDrafts: data?.otherDraftCount ?? 0,
  };
}

/** Returns the number of reports that wait for this member to write or to review them. */
export function useReportBadgeCount(): number {
  const { drafts, review } = useReportCounts(SLOW_POLL_INTERVAL_MS);
  return drafts + review;
}
