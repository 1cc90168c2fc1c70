import { changeStatus, closeIncident, createIncident } from '@/api/incidents';
import type { IncidentDetail, ResponderState } from '@/api/schema';
import { HOUR_MS, MINUTE_MS, toEpochMs } from '@/lib/instants';

import type { ApiMember } from '../api-users';
import type { DemoDepartment } from './department';
import { INCIDENT_SCENARIOS, type IncidentScenario } from './incident-scenarios';

const SCENARIO_REPEAT_COUNT = 6;
/** Enough incidents for a report in every stage. */
const MIN_SCENARIO_REPEAT_COUNT = 2;
const AVERAGE_INTERVAL_HOURS = 17;

/** No incident of `seedIncidents` is older than this. */
export const RECENT_INCIDENTS_SPAN_MS =
  SCENARIO_REPEAT_COUNT * INCIDENT_SCENARIOS.length * AVERAGE_INTERVAL_HOURS * HOUR_MS;

export interface DemoIncidents {
  /** Oldest first. */
  closed: { incident: IncidentDetail; scenario: IncidentScenario; author: ApiMember }[];
  inProgress: IncidentDetail[];
}

function recordStatus(
  user: ApiMember,
  incident: IncidentDetail,
  state: ResponderState,
  minutesAfterOpening: number,
) {
  const ageMs = Math.round(
    Date.now() - toEpochMs(incident.openedAt) - minutesAfterOpening * MINUTE_MS,
  );
  return changeStatus(user.client, incident.id, { state, ageMs });
}

async function seedClosedIncidents(
  { dispatcher, responder, otherResponders }: DemoDepartment,
  repeatCount: number,
) {
  const scenarios = Array.from({ length: repeatCount }, () => INCIDENT_SCENARIOS).flat();
  const closed: DemoIncidents['closed'] = [];

  // Remainders of `index` vary the times and the responders, the same way on every run.
  for (const [index, scenario] of scenarios.entries()) {
    const hoursAgo = (scenarios.length - index) * AVERAGE_INTERVAL_HOURS - ((index * 7.3) % 15);
    const openedAt = new Date(Date.now() - hoursAgo * HOUR_MS).toISOString();
    const stationId = otherResponders[index % otherResponders.length]?.member.stationId;
    const incident = await createIncident(dispatcher.client, { ...scenario, openedAt, stationId });

    const responders = [responder, ...otherResponders].filter(
      (_, memberIndex) => (memberIndex + index) % (2 + (index % 3)) === 0,
    );
    for (const [state, minutes] of [
      ['responding', 1],
      ['on_scene', 4 + (index % 8)],
      ['cleared', 35 + (index % 40)],
    ] as const) {
      for (const [order, user] of responders.entries())
        await recordStatus(user, incident, state, minutes + order * 0.6);
    }
    closed.push({
      incident: await closeIncident(dispatcher.client, incident.id, false),
      scenario,
      author: responders[0] ?? responder,
    });
  }
  return closed;
}

async function seedIncidentsInProgress({ dispatcher, otherResponders }: DemoDepartment) {
  const ems = await createIncident(dispatcher.client, {
    type: 'ems',
    address: '72 Orchard Lane',
    lat: 44.5168,
    lng: -89.5655,
    notes: 'Chest pain, side door is unlocked',
    openedAt: new Date(Date.now() - 12 * MINUTE_MS).toISOString(),
  });
  for (const [index, user] of otherResponders.slice(0, 3).entries())
    await recordStatus(user, ems, 'responding', 1 + index);
  for (const [index, user] of otherResponders.slice(0, 2).entries())
    await recordStatus(user, ems, 'on_scene', 7 + index);

  const fire = await createIncident(dispatcher.client, {
    type: 'fire',
    address: '418 Alder Street',
    lat: 44.5236,
    lng: -89.5746,
    notes: 'Smoke showing from the second floor',
  });
  return [ems, fire];
}

export async function seedIncidents(
  department: DemoDepartment,
  hasHistory: boolean,
): Promise<DemoIncidents> {
  const repeatCount = hasHistory ? SCENARIO_REPEAT_COUNT : MIN_SCENARIO_REPEAT_COUNT;
  return {
    closed: await seedClosedIncidents(department, repeatCount),
    inProgress: await seedIncidentsInProgress(department),
  };
}
