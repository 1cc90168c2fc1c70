import { assignApparatus, createApparatus } from '@/api/apparatus';
import { fetchIncident } from '@/api/incidents';
import type { Apparatus, CreateApparatusRequest, IncidentDetail, IncidentType } from '@/api/schema';
import { fetchStations } from '@/api/stations';
import { deriveTimesFromTimeline } from '@/lib/response-times';

import type { ApiMember } from '../api-users';
import type { DemoDepartment } from './department';
import { seedEquipment } from './equipment';
import type { DemoIncidents } from './incidents';
import { seedMaintenance } from './maintenance';

interface DemoApparatus extends CreateApparatusRequest {
  stationIndex: number;
  /** It is assigned to every incident of these types. */
  incidentTypes: IncidentType[];
}

const FLEET: DemoApparatus[] = [
  {
    unitNumber: 'Engine 1',
    kind: 'Engine',
    vin: '4P1BAAGF2KA000101',
    stationIndex: 0,
    incidentTypes: ['fire', 'rescue', 'hazmat', 'other'],
  },
  {
    unitNumber: 'Ladder 2',
    kind: 'Ladder',
    vin: '4P1BCAGF5GA000202',
    stationIndex: 1,
    incidentTypes: ['fire'],
  },
  {
    unitNumber: 'Medic 1',
    kind: 'Ambulance',
    vin: '1FDUF4HT8NE000303',
    stationIndex: 0,
    incidentTypes: ['ems', 'rescue'],
  },
  {
    unitNumber: 'Tanker 3',
    kind: 'Tanker',
    status: 'out_of_service',
    stationIndex: 1,
    incidentTypes: [],
  },
  { unitNumber: 'Brush 4', kind: 'Brush', stationIndex: 1, incidentTypes: [] },
  {
    unitNumber: 'Utility 5',
    kind: 'Utility',
    stationIndex: 0,
    incidentTypes: ['service', 'hazmat'],
  },
  { unitNumber: 'Engine 7', kind: 'Engine', status: 'retired', stationIndex: 0, incidentTypes: [] },
];

/** Updates `incident` in place, so that later seeds read its apparatus. */
async function seedAssignment({ client }: ApiMember, incident: IncidentDetail, { id }: Apparatus) {
  const current = await fetchIncident(client, incident.id);
  const times = deriveTimesFromTimeline(current, current.timeline);
  Object.assign(incident, await assignApparatus(client, incident.id, id, times));
}

export type DemoFleet = (Apparatus & Pick<DemoApparatus, 'incidentTypes'>)[];

export async function seedFleet(department: DemoDepartment): Promise<DemoFleet> {
  const { admin } = department;
  const stations = await fetchStations(admin.client);
  const fleet: DemoFleet = [];

  for (const { stationIndex, incidentTypes, ...fields } of FLEET) {
    const apparatus = await createApparatus(admin.client, {
      ...fields,
      stationId: stations[stationIndex]?.id,
    });
    await seedEquipment(department, apparatus);
    await seedMaintenance(admin, apparatus);
    fleet.push({ ...apparatus, incidentTypes });
  }
  return fleet;
}

export async function seedAssignments(
  { dispatcher }: DemoDepartment,
  fleet: DemoFleet,
  { closed, inProgress }: DemoIncidents,
) {
  const incidents = [...closed.map(({ incident }) => incident), ...inProgress];
  for (const apparatus of fleet) {
    for (const incident of incidents.filter(({ type }) => apparatus.incidentTypes.includes(type))) {
      await seedAssignment(dispatcher, incident, apparatus);
    }
  }
}
