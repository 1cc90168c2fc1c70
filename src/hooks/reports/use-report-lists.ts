import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  fetchDraftReports,
  fetchOtherDraftReports,
  fetchReportCounts,
  fetchReportsAwaitingReview,
  fetchUnreportedIncidents,
} from '@/api/reports';
import type { ErrorCode, Incident, ReportListItem } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { SLOW_POLL_INTERVAL_MS, useIsStartingUp, usePolling } from '@/hooks/common/use-polling';
import { useIsOffline } from '@/hooks/common/use-services';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { toEpochMs } from '@/lib/instants';
import { type ReportRow, toReportRow } from '@/lib/reports';
import { incidentKeys } from '@/services/incidents/incident-cache';
import { isCountedAsUnreported, reportKeys } from '@/services/reports/report-cache';
import type { ReportDraft } from '@/stores/report-drafts';

import { useDraftIncidents } from './use-report-drafts';

const LIST_FETCHERS = {
  review: fetchReportsAwaitingReview,
  drafts: fetchDraftReports,
  unreported: fetchUnreportedIncidents,
  otherDrafts: fetchOtherDraftReports,
};

/** The rejections of a report that was discarded, reassigned, submitted or voided. */
const UNLISTED_REPORT_CODES: ErrorCode[] = [
  'not_found',
  'permission_denied',
  'report_read_only',
  'incident_voided',
];

export type ReportListName = keyof typeof LIST_FETCHERS;

/** Returns the incidents of this phone's drafts that the server's cached lists may not reflect. */
function useLocalDraftIncidents() {
  const { queryClient } = useDepartmentServices();
  const { member } = useMembership();
  const isOffline = useIsOffline();
  return useDraftIncidents(({ isDirty, base }) => {
    if (isDirty) return true;
    if (!isOffline || base?.authorId !== member.id) return false;
    // A list that was loaded after the last save omits a report only if it is no longer a draft.
    const listUpdatedAt = queryClient.getQueryState(reportKeys.rows('drafts'))?.dataUpdatedAt ?? 0;
    return toEpochMs(base.updatedAt) > listUpdatedAt;
  });
}

/** Moves each incident that has a local draft from `unreported` to the top of `drafts`. */
export function useReportList(name: ReportListName) {
  const { client, queryClient } = useDepartmentServices();
  const query = usePagedQuery<ReportListItem | Incident>({
    // As a list of incidents, `unreported` gives the editor its incident while offline.
    queryKey: name === 'unreported' ? incidentKeys.unreported : reportKeys.rows(name),
    fetchPage: (request) => LIST_FETCHERS[name](client, request),
  });
  // The counts are polled separately, and must not lag behind the rows that are shown beside them.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: reportKeys.counts });
  }, [name, query.data, queryClient]);
  const rows = query.data?.map(toReportRow);
  const draftIncidents = useLocalDraftIncidents();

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

/** Returns whether `drafts` lists `draft` although the server's `draftCount` omits it. */
function isLocalOnly({ base, isDirty, rejection }: ReportDraft, memberId: string): boolean {
  if (!base) return true;
  const hasLeftList = rejection !== undefined && UNLISTED_REPORT_CODES.includes(rejection.code);
  return isDirty && (base.authorId !== memberId || hasLeftList);
}

export function useReportCounts(pollIntervalMs?: number): Record<ReportListName, number> {
  const { client, queryClient } = useDepartmentServices();
  const { data } = useQuery({
    queryKey: reportKeys.counts,
    queryFn: () => fetchReportCounts(client),
    enabled: !useIsStartingUp(),
    ...usePolling(pollIntervalMs),
  });
  const { member } = useMembership();
  const localCount = useDraftIncidents((draft) => isLocalOnly(draft, member.id)).length;
  const startedCount = useDraftIncidents(
    (draft) => !draft.base && isCountedAsUnreported(queryClient, draft),
  ).length;
  return {
    review: data?.awaitingReviewCount ?? 0,
    drafts: (data?.draftCount ?? 0) + localCount,
    unreported: Math.max(0, (data?.unreportedIncidentCount ?? 0) - startedCount),
    otherDrafts: data?.otherDraftCount ?? 0,
  };
}

/** Returns the number of reports that wait for this member to write or to review them. */
export function useReportBadgeCount(): number {
  const { drafts, review } = useReportCounts(SLOW_POLL_INTERVAL_MS);
  return drafts + review;
}
