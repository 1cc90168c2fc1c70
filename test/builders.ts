import { randomUUID } from 'node:crypto';

import type { IncidentDetail, ResponderStatus, Station } from '@/api/schema';

export function buildIncident(overrides: Partial<IncidentDetail> = {}): IncidentDetail {
  return {
    id: 'incident-1',
    departmentId: 'department-1',
    number: '2027-0001',
    externalNumber: null,
    type: 'fire',
    address: '418 Alder Street',
    buildingKey: '418 alder st',
    isImported: false,
    lat: null,
    lng: null,
    notes: '',
    stationId: null,
    stationName: null,
    occupancyId: null,
    occupancies: [],
    apparatus: [],
    status: 'open',
    reportStatus: 'none',
    report: null,
    responderCount: 0,
    onSceneCount: 0,
    totalResponded: 0,
    ownState: null,
    timeline: [],
    openedAt: '2027-01-09T20:32:00Z',
    closedAt: null,
    voidedAt: null,
    createdAt: '2027-01-09T20:32:00Z',
    createdBy: 'dispatcher-1',
    ...overrides,
  };
}

export function buildStation(name: string): Station {
  return { id: randomUUID(), departmentId: 'department-1', name, memberCount: 0 };
}

export function buildResponderStatus(overrides: Partial<ResponderStatus> = {}): ResponderStatus {
  const {
    memberId = 'member-1',
    memberName = 'Jo Lindqvist',
    occurredAt = '2027-01-09T20:34:00Z',
  } = overrides;
  return {
    id: randomUUID(),
    incidentId: 'incident-1',
    memberId,
    memberName,
    memberRank: '',
    state: 'responding',
    occurredAt,
    changedAt: occurredAt,
    recordedBy: memberId,
    recordedByName: memberName,
    isForced: false,
    isHistorical: false,
    ...overrides,
  };
}
