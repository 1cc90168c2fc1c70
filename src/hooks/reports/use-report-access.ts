import type { Incident, ReportSummary } from '@/api/schema';
import { useMembership } from '@/hooks/departments/use-department';
import { canEditReport, type ReportDisplayStatus } from '@/lib/reports';

import { useConflictCopies, useDraftState } from './use-report-drafts';

interface ReportAccess {
  status: ReportDisplayStatus;
  /** What opening the report does for this member. Undefined when they may not open it. */
  action?: 'write' | 'edit' | 'view';
}

/** Combines the server's report state with what this phone has yet to send. */
export function useReportAccess(
  incident: Incident,
  report: ReportSummary | null | undefined,
): ReportAccess {
  const membership = useMembership();
  const { isDirty, isSubmitQueued, base } = useDraftState(incident.id);
  const hasConflictCopy = useConflictCopies(incident.id).length > 0;
  const status = incident.reportStatus;

  if (isSubmitQueued) return { status: 'queued', action: 'view' };
  if (isDirty) return { status: status === 'none' ? 'draft' : status, action: 'edit' };
  if (status === 'none' && !incident.voidedAt) return { status, action: 'write' };
  if (canEditReport(membership, { status, authorId: (report ?? base)?.authorId })) {
    return { status, action: 'edit' };
  }
  return { status, action: report?.isReadable || hasConflictCopy ? 'view' : undefined };
}
