import { randomUUID } from 'node:crypto';

import type { IncidentDetail, Member, Report } from '@/api/schema';
import { pickChangedFields } from '@/lib/changed-fields';
import { buildStoredValues, createSubmissionSchema } from '@/lib/report-form';

import type { Caller } from './caller';
import { canReadReport, INCIDENTS, REPORTS } from './incident-records';
import { requireMediaKeys } from './media';
import { getCurrentTime, throwFieldError, throwProblem } from './responses';
import type { FakeRouter } from './router';

function buildEmptyReport(id: string, incident: IncidentDetail, author: Member): Report {
  return {
    id,
    incidentId: incident.id,
    incident,
    authorId: author.id,
    author,
    status: 'draft',
    version: 1,
    narrative: '',
    actionsTaken: '',
    dispatchedAt: null,
    enRouteAt: null,
    onSceneAt: null,
    clearedAt: null,
    personnelIds: [],
    personnel: [],
    apparatusIds: [],
    apparatus: [],
    photoKeys: [],
    propertyLoss: null,
    injuries: 0,
    neris: null,
    nerisChecklist: null,
    nerisPrefill: null,
    submittedAt: null,
    updatedAt: getCurrentTime(),
    reviewer: null,
    amendmentReason: null,
    revisionCount: 0,
    approvedBy: null,
    reviewComment: null,
    approvedAt: null,
    returnedAt: null,
    returnedBy: null,
  };
}

function getOwnReport(caller: Caller, id: string): Report {
  const report = caller.getTable(REPORTS).getRow(id);
  if (report.authorId !== caller.member.id) caller.requirePermission('review_reports');
  return report;
}

function isEditable({ status }: Report): boolean {
  return status === 'draft' || status === 'returned';
}

function updateReport(report: Report, version: number, changes: object): Report {
  if (version !== report.version) throwProblem(409, 'version_conflict');
  return Object.assign(report, changes, { version: version + 1, updatedAt: getCurrentTime() });
}

export function addReportRoutes(router: FakeRouter) {
  router.addRoute('post', '/reports', ({ body }, caller) => {
    const table = caller.getTable(REPORTS);
    const incident = caller.getTable(INCIDENTS).getRow(body.incidentId);
    const stored = table.rows.find(({ incidentId }) => incidentId === incident.id);
    if (stored && stored.id !== body.id) throwProblem(409, 'report_already_exists');
    return (
      stored ?? table.insertRow(buildEmptyReport(body.id ?? randomUUID(), incident, caller.member))
    );
  });

  router.addRoute('get', '/reports/{id}', ({ path }, caller) => {
    const report = caller.getTable(REPORTS).getRow(path.id);
    return canReadReport(caller, report) ? report : throwProblem(403, 'permission_denied');
  });

  router.addRoute('put', '/reports/{id}', ({ path, body: { version, ...content } }, caller) => {
    const report = getOwnReport(caller, path.id);
    const changes = pickChangedFields<typeof content>(report, content);
    if (Object.keys(changes).length === 0) return report;
    if (!isEditable(report)) throwProblem(409, 'report_read_only');
    requireMediaKeys(caller, 'photoKeys', content.photoKeys ?? []);
    return updateReport(report, version, changes);
  });

  router.addRoute('post', '/reports/{id}/submit', ({ path, body }, caller) => {
    const report = getOwnReport(caller, path.id);
    if (!isEditable(report)) return report;
    const { error } = createSubmissionSchema(caller.department.timeZone).safeParse(
      buildStoredValues(report),
    );
    if (error) throwFieldError(String(error.issues[0]?.path[0]), 'invalid_value');
    return updateReport(report, body.version, {
      status: 'submitted',
      submittedAt: getCurrentTime(),
    });
  });

  router.addRoute('post', '/reports/{id}/discard', ({ path, body }, caller) => {
    const report = getOwnReport(caller, path.id);
    if (!isEditable(report)) throwProblem(409, 'report_read_only');
    if (body.version !== report.version) throwProblem(409, 'version_conflict');
    caller.getTable(REPORTS).deleteRow(report.id);
  });
}
