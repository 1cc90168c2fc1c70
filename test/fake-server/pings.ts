import type { IncidentDetail, ResponderLocation } from '@/api/schema';
import { toEpochMs } from '@/lib/instants';
import { MAX_SHARING_DURATION_MS } from '@/lib/location';
import { listCurrentStatuses } from '@/lib/transitions';

import { defineTable } from './database';
import { INCIDENTS } from './incident-records';
import { throwProblem } from './responses';
import type { FakeRouter } from './router';

/** The latest ping of each response, under the id of its Responding entry. */
const PINGS = defineTable<ResponderLocation>();

function listRespondingEntries({ timeline }: IncidentDetail) {
  return listCurrentStatuses(timeline).filter(({ state }) => state === 'responding');
}

export function addPingRoutes(router: FakeRouter) {
  router.addRoute('post', '/incidents/{id}/pings', ({ path, body }, caller) => {
    const incident = caller.getTable(INCIDENTS).getRow(path.id);
    const entry = listRespondingEntries(incident).find(
      ({ memberId }) => memberId === caller.member.id,
    );
    if (!entry || Date.now() - toEpochMs(entry.occurredAt) > MAX_SHARING_DURATION_MS)
      throwProblem(409, 'not_responding');

    const { id, incidentId, memberId, memberName, memberRank } = entry;
    const { ageMs, heading = null, ...position } = body;
    const at = new Date(
      Math.max(toEpochMs(incident.openedAt), Date.now() - (ageMs ?? 0)),
    ).toISOString();
    const ping = { ...position, id, incidentId, memberId, heading, at };
    const table = caller.getTable(PINGS);
    if (at >= (table.findRow(id)?.at ?? at)) {
      table.deleteRow(id);
      table.insertRow({ ...ping, memberName, memberRank });
    }
    return ping;
  });

  router.addRoute('get', '/pings', (_request, caller) => {
    caller.requirePermission('view_locations');
    const entries = caller.getTable(INCIDENTS).rows.flatMap(listRespondingEntries);
    return { items: entries.flatMap(({ id }) => caller.getTable(PINGS).findRow(id) ?? []) };
  });
}
