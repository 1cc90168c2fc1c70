import type { Incident, Membership, ReportListItem, ReportStatus } from '@/api/schema';

import type { Tone } from './theme';

/** `queued` is a submission that this phone has yet to send. */
export type ReportDisplayStatus = ReportStatus | 'queued';

export const REPORT_STATUS_TONES: Record<ReportDisplayStatus, Tone> = {
  none: 'neutral',
  draft: 'neutral',
  queued: 'neutral',
  submitted: 'primary',
  approved: 'success',
  returned: 'danger',
};

export function canEditReport(
  { member, permissions }: Membership,
  { status, authorId }: { status: ReportStatus; authorId: string | undefined },
): boolean {
  const isEditor = authorId === member.id || permissions.includes('review_reports');
  return isEditor && (status === 'draft' || status === 'returned');
}

/** What a list of reports shows of an incident. */
type IncidentReference = Pick<Incident, 'id' | 'number' | 'address' | 'type' | 'openedAt'>;

/** What the report screens use of an incident, and so what a draft stores of it. */
export type ReportedIncident = IncidentReference &
  Pick<Incident, 'status' | 'isImported' | 'voidedAt' | 'apparatus' | 'responderCount'>;

export function toReportedIncident(incident: ReportedIncident): ReportedIncident {
  const { id, number, address, type, openedAt } = incident;
  const { status, isImported, voidedAt, apparatus, responderCount } = incident;
  const reference = { id, number, address, type, openedAt };
  return { ...reference, status, isImported, voidedAt, apparatus, responderCount };
}

/** A row of the Reports tab. `id` is the incident's, because the report may not exist yet. */
export interface ReportRow extends IncidentReference {
  status: ReportStatus;
  report?: ReportListItem;
}

export function toReportRow(item: ReportListItem | Incident): ReportRow {
  if (!('incidentId' in item)) return { ...item, status: item.reportStatus };
  return {
    id: item.incidentId,
    number: item.incidentNumber,
    address: item.incidentAddress,
    type: item.incidentType,
    openedAt: item.incidentOpenedAt,
    status: item.status,
    report: item,
  };
}
