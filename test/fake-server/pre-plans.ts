import { buildPrePlan } from '../pre-plan-builders';
import { buildOccupancyResponse, OCCUPANCIES, PRE_PLANS } from './occupancy-records';
import { buildPage, getCurrentTime, throwProblem } from './responses';
import type { FakeRouter } from './router';

export function addPrePlanRoutes(router: FakeRouter) {
  router.addRoute('get', '/pre-plans', ({ query }, caller) =>
    buildPage(caller.getTable(PRE_PLANS).rows, query),
  );

  // The cursor never advances, so each response has every pre-plan.
  router.addRoute('get', '/pre-plans/changes', (_request, caller) => ({
    items: caller.getTable(PRE_PLANS).rows,
    removedOccupancyIds: [],
    cursor: 0,
    hasMore: false,
  }));

  router.addRoute('post', '/pre-plans', ({ body }, caller) => {
    caller.requirePermission('manage_occupancies');
    if (buildOccupancyResponse(caller, body.occupancyId).hasPrePlan)
      throwProblem(409, 'version_conflict');
    const occupancy = caller.getTable(OCCUPANCIES).getRow(body.occupancyId);
    const prePlan = buildPrePlan({
      occupancy,
      buildingKey: occupancy.address.toLowerCase(),
      updatedAt: getCurrentTime(),
      updatedByName: caller.member.name,
    });
    return caller.getTable(PRE_PLANS).insertRow(Object.assign(prePlan, body));
  });

  router.addRoute('patch', '/pre-plans/{id}', ({ path, body }, caller) => {
    caller.requirePermission('manage_occupancies');
    const prePlan = caller.getTable(PRE_PLANS).getRow(path.id);
    if (body.version !== prePlan.version) throwProblem(409, 'version_conflict');
    return Object.assign(prePlan, body, {
      version: body.version + 1,
      updatedAt: getCurrentTime(),
      updatedByName: caller.member.name,
    });
  });
}
