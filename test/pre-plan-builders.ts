import { randomUUID } from 'node:crypto';

import type { OccupancyContent, PrePlan } from '@/api/schema';

export function buildOccupancyContent(overrides: Partial<OccupancyContent> = {}): OccupancyContent {
  return {
    name: 'Alder Hardware',
    address: '418 Alder Street',
    lat: null,
    lng: null,
    stationId: null,
    ...overrides,
  };
}

export function buildPrePlan(overrides: Partial<PrePlan> = {}): PrePlan {
  return {
    id: randomUUID(),
    occupancyId: randomUUID(),
    occupancy: buildOccupancyContent(),
    buildingKey: '418 alder st',
    version: 1,
    hazards: '',
    hydrantNote: '',
    accessNotes: '',
    contactRole: '',
    contactPhone: null,
    nfpaRating: null,
    floorPlanKey: null,
    updatedAt: '2027-01-09T20:32:00Z',
    updatedByName: 'Test Admin',
    ...overrides,
  };
}
