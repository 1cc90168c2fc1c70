import type { Incident, ReportStatus, ReportSummary } from '@/api/schema';
import { useMembership, usePermission } from '@/hooks/departments/use-department';

import { useReportSyncState } from './use-report-sync-state';

interface ReportAccess {
  status: ReportStatus;
  /** What opening the report does for this member. Undefined when they may not open it. */
  action?: 'write' | 'edit' | 'view';
}

/** Combines the server's report state with what this phone has yet to send. */
export function useReportAccess(
  incident: Incident,
  report: ReportSummary | null | undefined,
): ReportAccess {
  const { member } = useMembership();
  const canReview = usePermission('review_reports');
  const { isDirty, isSubmitPending } = useReportSyncState(incident.id);
  const status = incident.reportStatus;

  if (isSubmitPending) return { status: 'submitted', action: 'view' };
  if (isDirty) return { status: status === 'none' ? 'draft' : status, action: 'edit' };
  if (status === 'none') return { status, action: incident.voidedAt ? undefined : 'write' };

  const isEditable = status === 'draft' || status === 'returned';
  if (isEditable && (canReview || report?.authorId === member.id))
    return { status, action: 'edit' };
  return { status, action: report?.isReadable ? 'view' : undefined };
}
