import { createInspection } from '@/api/inspections';
import { createOccupancy } from '@/api/occupancies';
import { createPrePlan } from '@/api/pre-plans';
import type { Inspection } from '@/api/schema';
import { fetchStations } from '@/api/stations';
import { addDaysToDate } from '@/lib/dates';
import { toZonedDate } from '@/lib/instants';

import type { ApiMember } from '../api-users';
import { uploadPng } from '../images';
import { DEMO_TIME_ZONE, type DemoDepartment } from './department';
import { type InspectionScenario, OCCUPANCY_SCENARIOS } from './occupancy-scenarios';
import { drawFloorPlan } from './pre-plan-drawing';

async function seedInspections(
  { client }: ApiMember,
  occupancyId: string,
  scenarios: InspectionScenario[] = [],
) {
  let previous: Inspection | undefined;
  for (const { daysAgo, result, violations, followUpDays } of scenarios) {
    const date = addDaysToDate(toZonedDate(Date.now(), DEMO_TIME_ZONE), -daysAgo);
    previous = await createInspection(client, {
      occupancyId,
      date,
      result,
      violations: violations?.join('\n'),
      followUpDate: followUpDays ? addDaysToDate(date, followUpDays) : null,
      previousInspectionId: previous?.followUpDate ? previous.id : null,
    });
  }
}

/** Runs before the incidents are seeded, so that the server links them by address. */
export async function seedOccupancies({ admin, trainingOfficer }: DemoDepartment) {
  const { client } = admin;
  const stations = await fetchStations(client);
  for (const [index, scenario] of OCCUPANCY_SCENARIOS.entries()) {
    const stationId = stations[index % stations.length]?.id;
    const { id } = await createOccupancy(client, { ...scenario.occupancy, stationId });
    if (scenario.prePlan) {
      const floorPlanKey = scenario.hasFloorPlan ? await uploadPng(client, drawFloorPlan()) : null;
      await createPrePlan(client, { ...scenario.prePlan, occupancyId: id, floorPlanKey });
    }
    await seedInspections(trainingOfficer, id, scenario.inspections);
  }
}
