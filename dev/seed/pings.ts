import { changeStatus, fetchIncident } from '@/api/incidents';
import { createPing } from '@/api/pings';
import { getCoordinates } from '@/lib/coordinates';
import { MINUTE_MS } from '@/lib/instants';

import type { DemoDepartment } from './department';
import type { DemoIncidents } from './incidents';

/** Offsets from the incident, in degrees. The last position is stale and approximate. */
const POSITIONS = [
  { latOffset: 0.0046, lngOffset: 0.0071, accuracyM: 8, ageMs: 0 },
  { latOffset: -0.0062, lngOffset: 0.0058, accuracyM: 14, ageMs: 6000 },
  { latOffset: -0.0081, lngOffset: -0.0094, accuracyM: 350, ageMs: 3 * MINUTE_MS },
];

/** Gives the first incident in progress responders who share their location. */
export async function seedPings(
  { dispatcher, otherResponders }: DemoDepartment,
  { inProgress: [incident] }: DemoIncidents,
) {
  const destination = incident && getCoordinates(incident);
  if (!destination) throw new Error('inProgress[0] must be an incident with coordinates');

  const { timeline } = await fetchIncident(dispatcher.client, incident.id);
  const onSceneIds = timeline
    .filter(({ state }) => state === 'on_scene')
    .map(({ memberId }) => memberId);
  const responders = otherResponders.filter(({ member }) => !onSceneIds.includes(member.id));
  for (const [index, { client }] of responders.entries()) {
    const position = POSITIONS[index];
    if (!position) return;
    const { latOffset, lngOffset, ...fields } = position;
    await changeStatus(client, incident.id, { state: 'responding', ageMs: 4 * MINUTE_MS });
    await createPing(client, incident.id, {
      lat: destination.lat + latOffset,
      lng: destination.lng + lngOffset,
      ...fields,
    });
  }
}
