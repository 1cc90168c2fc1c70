import type { IncidentDetail, Report } from '@/api/schema';
import { isActiveState, listCurrentStatuses } from '@/lib/transitions';

import type { Caller } from './caller';
import { defineTable } from './database';

export const INCIDENTS = defineTable<IncidentDetail>();
export const REPORTS = defineTable<Report>();

export function canReadReport(caller: Caller, report: Report): boolean {
  return (
    [report.authorId, ...report.personnelIds].includes(caller.member.id) ||
    caller.hasPermission('review_reports')
  );
}

/** Returns the stored incident with the fields that follow from its timeline and its report. */
export function buildIncidentResponse(caller: Caller, incident: IncidentDetail): IncidentDetail {
  const statuses = listCurrentStatuses(incident.timeline);
  const report = caller.getTable(REPORTS).rows.find(({ incidentId }) => incidentId === incident.id);
  const statusInProgress = statuses.length > 0 ? 'active' : 'open';
  return {
    ...incident,
    status: incident.closedAt ? 'closed' : statusInProgress,
    responderCount: statuses.filter(({ state }) => isActiveState(state)).length,
    onSceneCount: statuses.filter(({ state }) => state === 'on_scene').length,
    totalResponded: statuses.length,
    ownState: statuses.find(({ memberId }) => memberId === caller.member.id)?.state ?? null,
    reportStatus: report?.status ?? 'none',
    report: report
      ? {
          id: report.id,
          authorId: report.authorId,
          authorName: report.author.name,
          isReadable: canReadReport(caller, report),
        }
      : null,
  };
}
