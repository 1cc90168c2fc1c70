import type {
  Incident,
  IncidentDetail,
  ResponderLocation,
  ResponderState,
  ResponderStatus,
} from '@/api/schema';

import { getCoordinates } from './coordinates';
import { MINUTE_MS, toEpochMs } from './instants';
import { getDistanceM } from './location';
import { listCurrentStatuses, RESPONDER_STATES } from './transitions';

const STALE_AGE_MS = 2 * MINUTE_MS;
const APPROXIMATE_ACCURACY_M = 200;

export interface LiveLocation extends ResponderLocation {
  ageMs: number;
  isStale: boolean;
  isApproximate: boolean;
}

export interface LocatedResponder extends ResponderStatus {
  location?: LiveLocation;
  /** The straight-line distance to the incident, when both have coordinates. */
  distanceM?: number;
}

export function buildLiveLocation(ping: ResponderLocation, serverNow: number): LiveLocation {
  const ageMs = Math.max(0, serverNow - toEpochMs(ping.at));
  return {
    ...ping,
    ageMs,
    isStale: ageMs > STALE_AGE_MS,
    isApproximate: ping.accuracyM > APPROXIMATE_ACCURACY_M,
  };
}

/** Lists an incident's responders by state, with the nearest first among those responding. */
export function listLocatedResponders(
  incident: IncidentDetail,
  locations: LiveLocation[],
): LocatedResponder[] {
  const destination = getCoordinates(incident);
  const locationsByMember = new Map(
    locations
      .filter(({ incidentId }) => incidentId === incident.id)
      .map((location) => [location.memberId, location]),
  );
  return listCurrentStatuses(incident.timeline)
    .map((status) => {
      const location =
        status.state === 'responding' ? locationsByMember.get(status.memberId) : undefined;
      const distanceM = location && destination ? getDistanceM(location, destination) : undefined;
      return { ...status, location, distanceM };
    })
    .sort(
      (first, second) =>
        RESPONDER_STATES.indexOf(first.state) - RESPONDER_STATES.indexOf(second.state) ||
        (first.distanceM ?? Number.MAX_VALUE) - (second.distanceM ?? Number.MAX_VALUE),
    );
}

export function countResponderStates(incidents: Incident[]): Record<ResponderState, number> {
  const counts = { responding: 0, on_scene: 0, cleared: 0 };
  for (const { responderCount, onSceneCount, totalResponded } of incidents) {
    counts.responding += responderCount - onSceneCount;
    counts.on_scene += onSceneCount;
    counts.cleared += totalResponded - responderCount;
  }
  return counts;
}

/** Shortens `Jo Lindqvist` to `J. Lindqvist`. */
export function abbreviateName(name: string): string {
  return name.trim().replace(/^(\S)\S*\s+/u, '$1. ');
}
