import { randomUUID } from 'node:crypto';

import { listInspectionHistory, listOpenFollowUps } from '@/lib/inspections';
import { toZonedDate } from '@/lib/instants';

import type { Caller } from './caller';
import { MEMBERS } from './database';
import { requireMediaKeys } from './media';
import { INSPECTIONS, listInspections, OCCUPANCIES } from './occupancy-records';
import { buildPage, getCurrentTime, throwFieldError, throwProblem } from './responses';
import type { FakeRouter } from './router';

function getInspection(caller: Caller, id: string) {
  return listInspections(caller).find((row) => row.id === id) ?? throwProblem(404, 'not_found');
}

export function addInspectionRoutes(router: FakeRouter) {
  router.addRoute('get', '/inspections', ({ query }, caller) => {
    const inspections = listInspections(caller);
    return buildPage(
      query?.occupancyId ? listInspectionHistory(inspections, query.occupancyId) : inspections,
      query,
    );
  });

  router.addRoute('get', '/inspections/follow-ups', ({ query }, caller) =>
    buildPage(listOpenFollowUps(listInspections(caller)), query),
  );

  router.addRoute('get', '/inspections/{id}', ({ path }, caller) => getInspection(caller, path.id));

  router.addRoute('post', '/inspections', ({ body }, caller) => {
    const table = caller.getTable(INSPECTIONS);
    const id = body.id ?? randomUUID();
    if (table.findRow(id)) return getInspection(caller, id);

    const { date, result, previousInspectionId = null, followUpDate = null } = body;
    const occupancy = caller.getTable(OCCUPANCIES).getRow(body.occupancyId);
    const inspector = caller.getTable(MEMBERS).getRow(body.inspectorId ?? caller.member.id);
    if (date > toZonedDate(Date.now(), caller.department.timeZone))
      throwFieldError('date', 'in_future');
    if (result === 'fail' && !body.violations) throwFieldError('violations', 'required');
    if (previousInspectionId && !table.findRow(previousInspectionId))
      throwFieldError('previousInspectionId', 'unknown_reference');
    requireMediaKeys(caller, 'photoKeys', body.photoKeys ?? []);

    return table.insertRow({
      id,
      date,
      result,
      previousInspectionId,
      nextInspectionId: null,
      followUpDate,
      followUpStatus: followUpDate ? 'scheduled' : null,
      occupancyId: occupancy.id,
      occupancyName: occupancy.name,
      occupancyAddress: occupancy.address,
      inspectorId: inspector.id,
      inspectorName: inspector.name,
      violations: body.violations ?? '',
      photoKeys: body.photoKeys ?? [],
      createdAt: getCurrentTime(),
      createdBy: caller.member.id,
      canEdit: true,
    });
  });

  router.addRoute('patch', '/inspections/{id}', ({ path, body }, caller) => {
    Object.assign(caller.getTable(INSPECTIONS).getRow(path.id), body);
    return getInspection(caller, path.id);
  });
}
