import { randomUUID } from 'node:crypto';

import type { Apparatus } from '@/api/schema';
import { findTimeOrderErrors } from '@/lib/response-times';

import type { Caller } from './caller';
import { defineTable } from './database';
import { buildIncidentResponse, INCIDENTS, REPORTS } from './incident-records';
import { buildPage, getCurrentTime, throwFieldError, throwProblem } from './responses';
import type { FakeRouter } from './router';

const APPARATUS = defineTable<Apparatus>();

const EMPTY_TIMES = { dispatchedAt: null, enRouteAt: null, onSceneAt: null, clearedAt: null };

function listAssignments(caller: Caller, apparatusId: string) {
  return caller
    .getTable(INCIDENTS)
    .rows.flatMap((incident) =>
      incident.apparatus
        .filter(({ id }) => id === apparatusId)
        .map((assignment) => ({ incident, assignment })),
    );
}

function listFleet(caller: Caller): Apparatus[] {
  return caller
    .getTable(APPARATUS)
    .rows.filter(({ removedAt }) => !removedAt)
    .sort((first, second) =>
      first.unitNumber.localeCompare(second.unitNumber, 'en', { numeric: true }),
    );
}

function buildApparatusResponse(caller: Caller, apparatus: Apparatus): Apparatus {
  return {
    ...apparatus,
    isCheckDue: apparatus.status !== 'retired' && !apparatus.removedAt,
    currentIncidents: listAssignments(caller, apparatus.id)
      .filter(({ incident, assignment }) => !incident.closedAt && !assignment.clearedAt)
      .map(({ incident: { id, number, address } }) => ({ id, number, address })),
  };
}

function requireUniqueNumber(caller: Caller, { id, unitNumber }: Apparatus) {
  const isDuplicate = listFleet(caller).some(
    (other) => other.id !== id && other.unitNumber.toLowerCase() === unitNumber.toLowerCase(),
  );
  if (isDuplicate) throwFieldError('unitNumber', 'duplicate');
}

export function addApparatusRoutes(router: FakeRouter) {
  router.addRoute('get', '/apparatus', ({ query }, caller) =>
    buildPage(
      listFleet(caller).map((apparatus) => buildApparatusResponse(caller, apparatus)),
      query,
    ),
  );

  router.addRoute('get', '/apparatus/{id}', ({ path }, caller) =>
    buildApparatusResponse(caller, caller.getTable(APPARATUS).getRow(path.id)),
  );

  router.addRoute('post', '/apparatus', ({ body }, caller) => {
    caller.requirePermission('manage_apparatus');
    const table = caller.getTable(APPARATUS);
    const apparatus: Apparatus = {
      vin: null,
      stationId: null,
      ...body,
      id: body.id ?? randomUUID(),
      departmentId: caller.department.id,
      status: body.status ?? 'in_service',
      stationName: null,
      removedAt: null,
      lastCheckedAt: null,
      isCheckDue: true,
      openDefectCount: 0,
      currentIncidents: [],
    };
    requireUniqueNumber(caller, apparatus);
    return buildApparatusResponse(caller, table.findRow(body.id) ?? table.insertRow(apparatus));
  });

  router.addRoute('patch', '/apparatus/{id}', ({ path, body }, caller) => {
    caller.requirePermission('manage_apparatus');
    const apparatus = caller.getTable(APPARATUS).getRow(path.id);
    if (apparatus.removedAt) throwProblem(409, 'apparatus_removed');
    if (body.unitNumber) requireUniqueNumber(caller, { ...apparatus, unitNumber: body.unitNumber });
    return buildApparatusResponse(caller, Object.assign(apparatus, body));
  });

  router.addRoute('delete', '/apparatus/{id}', ({ path: { id } }, caller) => {
    caller.requirePermission('manage_apparatus');
    const apparatus = caller.getTable(APPARATUS).getRow(id);
    const assignments = listAssignments(caller, id);
    const isOnReport = caller
      .getTable(REPORTS)
      .rows.some((report) => report.apparatusIds.includes(id));
    if (assignments.length === 0 && !isOnReport) return caller.getTable(APPARATUS).deleteRow(id);
    apparatus.removedAt ??= getCurrentTime();
    for (const { assignment } of assignments) assignment.removedAt = apparatus.removedAt;
  });

  router.addRoute('put', '/incidents/{id}/apparatus/{apparatusId}', ({ path, body }, caller) => {
    caller.requirePermission('dispatch_incidents');
    const incident = caller.getTable(INCIDENTS).getRow(path.id);
    const { id, unitNumber, kind, removedAt } = caller.getTable(APPARATUS).getRow(path.apparatusId);
    const stored = incident.apparatus.find((assignment) => assignment.id === id);
    if (!stored && removedAt) throwProblem(409, 'apparatus_removed');

    const times = { ...EMPTY_TIMES, ...stored, ...body };
    const [error] = findTimeOrderErrors(times, caller.department.timeZone);
    if (error) throwFieldError(error.field, 'out_of_order');
    if (stored) Object.assign(stored, body);
    else
      incident.apparatus.push({
        ...times,
        id,
        unitNumber,
        kind,
        removedAt,
        assignedAt: getCurrentTime(),
      });
    return buildIncidentResponse(caller, incident);
  });

  router.addRoute('delete', '/incidents/{id}/apparatus/{apparatusId}', ({ path }, caller) => {
    caller.requirePermission('dispatch_incidents');
    const incident = caller.getTable(INCIDENTS).getRow(path.id);
    incident.apparatus = incident.apparatus.filter(({ id }) => id !== path.apparatusId);
    return buildIncidentResponse(caller, incident);
  });
}
