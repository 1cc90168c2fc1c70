/** Shows queued status changes as the server will store them, before it has answered. */

import type { Incident, IncidentDetail, ResponderState, ResponderStatus } from '@/api/schema';

import { isActiveState, isTransitionAllowed, listCurrentStatuses } from './transitions';

function applyTransition<T extends Incident>(
  incident: T,
  from: ResponderState | null,
  entry: ResponderStatus,
): T {
  const to = entry.state;
  if (incident.status === 'closed' || !isTransitionAllowed(from, to)) return incident;
  return {
    ...incident,
    status: 'active',
    ownState: entry.memberId === entry.recordedBy ? to : incident.ownState,
    responderCount:
      incident.responderCount + Number(isActiveState(to)) - Number(isActiveState(from)),
    onSceneCount: incident.onSceneCount + Number(to === 'on_scene') - Number(from === 'on_scene'),
    totalResponded: incident.totalResponded + Number(from === null),
  };
}

/** Returns whether the member queued `entry` for themselves, on `incident`. */
export function isOwnChange(entry: ResponderStatus, incident: Incident): boolean {
  return entry.incidentId === incident.id && entry.memberId === entry.recordedBy;
}

/** Applies the member's own changes. A list row does not say what state other members are in. */
export function applyPendingToIncident(incident: Incident, pending: ResponderStatus[]): Incident {
  return pending
    .filter((entry) => isOwnChange(entry, incident))
    .reduce((result, entry) => applyTransition(result, result.ownState, entry), incident);
}

export function applyPendingToDetail(
  incident: IncidentDetail,
  pending: ResponderStatus[],
): IncidentDetail {
  const storedIds = new Set(incident.timeline.map(({ id }) => id));
  return pending
    .filter((entry) => entry.incidentId === incident.id && !storedIds.has(entry.id))
    .reduce((result, entry) => {
      const current = listCurrentStatuses(result.timeline).find(
        ({ memberId }) => memberId === entry.memberId,
      );
      const updated = applyTransition(result, current?.state ?? null, entry);
      const isHistorical = updated === result;
      return { ...updated, timeline: [...result.timeline, { ...entry, isHistorical }] };
    }, incident);
}
