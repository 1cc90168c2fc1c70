import { randomUUID } from 'node:crypto';

import type { OccupancyQuery } from '@/api/occupancies';
import { toZonedDate } from '@/lib/instants';
import { filterBySearch } from '@/lib/text';

import type { Caller } from './caller';
import { buildOccupancyResponse, OCCUPANCIES } from './occupancy-records';
import { buildPage } from './responses';
import type { FakeRouter } from './router';

function listOccupancies(
  caller: Caller,
  { search, address, followUpDue, noPrePlan }: OccupancyQuery = {},
) {
  const today = toZonedDate(Date.now(), caller.department.timeZone);
  return filterBySearch(
    caller.getTable(OCCUPANCIES).rows,
    search ?? '',
    (row) => `${row.name} ${row.address}`,
  )
    .map(({ id }) => buildOccupancyResponse(caller, id))
    .filter((occupancy) => !address || occupancy.address.toLowerCase() === address.toLowerCase())
    .filter(({ followUpDate }) => !followUpDue || (followUpDate !== null && followUpDate <= today))
    .filter(({ hasPrePlan }) => !noPrePlan || !hasPrePlan);
}

export function addOccupancyRoutes(router: FakeRouter) {
  router.addRoute('get', '/occupancies', ({ query }, caller) =>
    buildPage(listOccupancies(caller, query), query),
  );

  router.addRoute('get', '/occupancies/counts', (_request, caller) => ({
    totalCount: listOccupancies(caller).length,
    followUpDueCount: listOccupancies(caller, { followUpDue: true }).length,
    noPrePlanCount: listOccupancies(caller, { noPrePlan: true }).length,
  }));

  router.addRoute('get', '/occupancies/{id}', ({ path }, caller) =>
    buildOccupancyResponse(caller, path.id),
  );

  router.addRoute('post', '/occupancies', ({ body }, caller) => {
    caller.requirePermission('manage_occupancies');
    const table = caller.getTable(OCCUPANCIES);
    const id = body.id ?? randomUUID();
    if (!table.findRow(id)) table.insertRow({ lat: null, lng: null, stationId: null, ...body, id });
    return buildOccupancyResponse(caller, id);
  });

  router.addRoute('patch', '/occupancies/{id}', ({ path, body }, caller) => {
    caller.requirePermission('manage_occupancies');
    Object.assign(caller.getTable(OCCUPANCIES).getRow(path.id), body);
    return buildOccupancyResponse(caller, path.id);
  });
}
