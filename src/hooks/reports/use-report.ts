import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchReportRevision, fetchReportRevisions } from '@/api/reports';
import type { IncidentDetail } from '@/api/schema';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useDepartmentServices } from '@/hooks/departments/use-department';
import { reportKeys } from '@/services/reports/report-cache';
import { loadReport } from '@/services/reports/report-reconciliation';

export function useReport(id: string | undefined) {
  const department = useDepartmentServices();
  return useQuery({
    queryKey: reportKeys.detail(id),
    queryFn: id ? () => loadReport(department, id) : skipToken,
  });
}

/**
 * Queries a report, and again when its polled incident shows another status or author. Polling the
 * report itself would replace the text of an editor that the member is reading.
 */
export function useIncidentReport(id: string | undefined, incident: IncidentDetail | undefined) {
  const query = useReport(id);
  const { refetch } = query;
  const status = incident?.reportStatus;
  const authorId = incident?.report?.authorId;

  useEffect(() => {
    if (id) void refetch({ cancelRefetch: false });
  }, [id, status, authorId, refetch]);

  return query;
}

export function useReportRevisions(id: string) {
  const { client } = useDepartmentServices();
  return usePagedQuery({
    queryKey: reportKeys.revisions(id),
    async fetchPage(request) {
      const page = await fetchReportRevisions(client, id, request);
      const items = page.items.map((revision) => ({ ...revision, id: String(revision.number) }));
      return { ...page, items };
    },
  });
}

export function useReportRevision(id: string, number: number) {
  const { client } = useDepartmentServices();
  return useQuery({
    queryKey: reportKeys.revision(id, number),
    queryFn: () => fetchReportRevision(client, id, number),
  });
}
