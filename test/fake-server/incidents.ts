import { randomUUID } from 'node:crypto';

import type { IncidentDetail, ResponderStatus } from '@/api/schema';
import { toEpochMs, toZonedDate } from '@/lib/instants';
import { isActiveState, isTransitionAllowed, listCurrentStatuses } from '@/lib/transitions';

import { buildIncident, buildResponderStatus } from '../builders';
import type { Caller } from './caller';
import { MEMBERS } from './database';
import { buildIncidentResponse, INCIDENTS } from './incident-records';
import { buildPage, getCurrentTime, throwProblem } from './responses';
import type { FakeRouter } from './router';

type IncidentFilter = Partial<Record<'from' | 'to' | 'status' | 'stationId', string | null>>;

function getOpenedDate(caller: Caller, { openedAt }: { openedAt: string }): string {
  return toZonedDate(openedAt, caller.department.timeZone);
}

function listIncidents(caller: Caller, { from, to, status, stationId }: IncidentFilter = {}) {
  return caller
    .getTable(INCIDENTS)
    .rows.map((incident) => buildIncidentResponse(caller, incident))
    .filter((incident) => !incident.voidedAt)
    .filter((incident) => !from || getOpenedDate(caller, incident) >= from)
    .filter((incident) => !to || getOpenedDate(caller, incident) <= to)
    .filter((incident) => !status || status.split(',').includes(incident.status))
    .filter((incident) => !stationId || incident.stationId === stationId)
    .sort((first, second) => toEpochMs(first.openedAt) - toEpochMs(second.openedAt))
    .reverse();
}

function appendStatus(
  caller: Caller,
  incident: IncidentDetail,
  memberId: string,
  fields: Partial<ResponderStatus>,
) {
  const member = caller.getTable(MEMBERS).getRow(memberId);
  incident.timeline.push(
    buildResponderStatus({
      incidentId: incident.id,
      memberId,
      memberName: member.name,
      memberRank: member.rank,
      occurredAt: getCurrentTime(),
      changedAt: getCurrentTime(),
      recordedBy: caller.member.id,
      recordedByName: caller.member.name,
      ...fields,
    }),
  );
}

function closeIncident(caller: Caller, incident: IncidentDetail, forceClear = false) {
  const uncleared = listCurrentStatuses(incident.timeline).filter(({ state }) =>
    isActiveState(state),
  );
  if (uncleared.length > 0 && !forceClear) throwProblem(409, 'responders_not_cleared');
  for (const { memberId } of uncleared)
    appendStatus(caller, incident, memberId, { state: 'cleared', isForced: true });
  incident.closedAt ??= getCurrentTime();
  return buildIncidentResponse(caller, incident);
}

export function addIncidentRoutes(router: FakeRouter) {
  router.addRoute('get', '/incidents', ({ query }, caller) =>
    buildPage(listIncidents(caller, query), query),
  );

  router.addRoute('get', '/incidents/calendar', ({ query }, caller) => {
    const dates = new Set(
      listIncidents(caller, query).map((incident) => getOpenedDate(caller, incident)),
    );
    const days = [...dates].sort().map((date) => {
      const incidents = listIncidents(caller, { ...query, from: date, to: date });
      return { date, incidentCount: incidents.length, incidents: incidents.slice(0, 4) };
    });
    return { days, hasIncidents: listIncidents(caller).length > 0 };
  });

  router.addRoute('get', '/incidents/{id}', ({ path }, caller) =>
    buildIncidentResponse(caller, caller.getTable(INCIDENTS).getRow(path.id)),
  );

  router.addRoute('post', '/incidents', ({ body }, caller) => {
    caller.requirePermission('dispatch_incidents');
    const table = caller.getTable(INCIDENTS);
    const openedAt = body.openedAt ?? getCurrentTime();
    const year = getOpenedDate(caller, { openedAt }).slice(0, 4);
    const sequence = table.rows.filter(({ number }) => number.startsWith(year)).length + 1;
    const incident = buildIncident({
      ...body,
      id: body.id ?? randomUUID(),
      departmentId: caller.department.id,
      number: `${year}-${String(sequence).padStart(4, '0')}`,
      buildingKey: body.address.toLowerCase(),
      notes: body.notes ?? '',
      openedAt,
      createdAt: getCurrentTime(),
      createdBy: caller.member.id,
    });
    return buildIncidentResponse(caller, table.findRow(body.id) ?? table.insertRow(incident));
  });

  router.addRoute('patch', '/incidents/{id}', ({ path, body }, caller) => {
    caller.requirePermission('dispatch_incidents');
    const incident = caller.getTable(INCIDENTS).getRow(path.id);
    Object.assign(incident, body);
    return buildIncidentResponse(caller, incident);
  });

  router.addRoute('post', '/incidents/{id}/status', ({ path, body }, caller) => {
    const incident = caller.getTable(INCIDENTS).getRow(path.id);
    const memberId = body.memberId ?? caller.member.id;
    const currentState =
      listCurrentStatuses(incident.timeline).find((entry) => entry.memberId === memberId)?.state ??
      null;
    const occurredAtMs = Math.max(toEpochMs(incident.openedAt), Date.now() - (body.ageMs ?? 0));
    const isHistorical = incident.closedAt !== null && occurredAtMs < toEpochMs(incident.closedAt);
    const isRepeat =
      incident.timeline.some(({ id }) => id === body.id) ||
      (!isHistorical && currentState === body.state);
    if (isRepeat) return buildIncidentResponse(caller, incident);

    if (!isHistorical && incident.closedAt) throwProblem(409, 'incident_closed');
    if (!isHistorical && !isTransitionAllowed(currentState, body.state))
      throwProblem(409, 'invalid_transition');
    appendStatus(caller, incident, memberId, {
      id: body.id ?? randomUUID(),
      state: body.state,
      occurredAt: new Date(occurredAtMs).toISOString(),
      isHistorical,
    });
    return buildIncidentResponse(caller, incident);
  });

  router.addRoute('post', '/incidents/{id}/close', ({ path, body }, caller) => {
    caller.requirePermission('dispatch_incidents');
    return closeIncident(caller, caller.getTable(INCIDENTS).getRow(path.id), body.forceClear);
  });
}
