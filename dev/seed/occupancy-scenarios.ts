import type { CreateOccupancyRequest, InspectionResult, PrePlanContent } from '@/api/schema';

export interface InspectionScenario {
  daysAgo: number;
  result: InspectionResult;
  violations?: string[];
  /** The days from the inspection to its follow-up. The next scenario in the list closes it. */
  followUpDays?: number;
}

interface OccupancyScenario {
  occupancy: CreateOccupancyRequest;
  prePlan?: Partial<PrePlanContent>;
  hasFloorPlan?: boolean;
  /** Oldest first. */
  inspections?: InspectionScenario[];
}

export const OCCUPANCY_SCENARIOS: OccupancyScenario[] = [
  {
    occupancy: { name: 'Alder Hardware', address: '418 Alder Street', lat: 44.5236, lng: -89.5746 },
    prePlan: {
      hazards:
        'Propane exchange cage on side C. Paint and solvents in the rear stockroom. Bowstring truss roof.',
      hydrantNote: 'Alder and 4th, 120 ft from side A',
      accessNotes: 'Key box to the right of the front door. Gas and power shutoffs are on side D.',
      contactRole: 'Store manager',
      contactPhone: '715-555-0142',
      nfpaRating: { health: 2, flammability: 4, instability: 0, specialHazards: [] },
    },
    hasFloorPlan: true,
    inspections: [
      {
        daysAgo: 220,
        result: 'fail',
        violations: [
          'Pallets block the rear exit',
          'Stockroom extinguisher is past its service date',
        ],
        followUpDays: 14,
      },
      { daysAgo: 205, result: 'pass' },
      {
        daysAgo: 14,
        result: 'reinspect',
        violations: ['Exit sign over the side door is not lit'],
        followUpDays: 14,
      },
    ],
  },
  {
    occupancy: { name: 'Hollow Farm Supply', address: '15 Mill Road', lat: 44.5279, lng: -89.5893 },
    prePlan: {
      hazards:
        'Ammonium nitrate in the north shed. Keep water off the fumigant locker. 1,000-gallon diesel tank in the yard.',
      hydrantNote: 'Dry hydrant at the mill pond, 400 ft east',
      accessNotes: 'The yard gate takes the department key. The scale will not carry a tanker.',
      contactRole: 'Yard foreman',
      contactPhone: '715-555-0177',
      nfpaRating: {
        health: 3,
        flammability: 2,
        instability: 3,
        specialHazards: ['water_reactive', 'oxidizer'],
      },
    },
    inspections: [
      {
        daysAgo: 38,
        result: 'fail',
        violations: [
          'Fertilizer is stacked against the diesel tank',
          'No placard on the north shed',
          'Extension cords used as wiring in the shop',
        ],
        followUpDays: 30,
      },
    ],
  },
  {
    occupancy: {
      name: 'Lakeview Senior Living',
      address: '900 Lakeview Drive',
      lat: 44.5124,
      lng: -89.5541,
    },
    prePlan: {
      hazards: '42 residents, about half unable to walk out. Oxygen storage beside room 10.',
      hydrantNote: 'Entrance circle, next to the sprinkler connection',
      accessNotes: 'The memory care doors release on alarm. The panel is in the front vestibule.',
      contactRole: 'Charge nurse',
      contactPhone: '715-555-0119 ext. 2',
    },
    inspections: [{ daysAgo: 61, result: 'pass' }],
  },
  {
    occupancy: {
      name: 'Larch Hollow Elementary',
      address: '120 School Street',
      lat: 44.5253,
      lng: -89.5668,
    },
    prePlan: {
      hazards: 'Solar panels over the gym stay live in daylight.',
      hydrantNote: 'Bus loop, side B',
      accessNotes: 'Key box at door 1. Students assemble on the ball field.',
      contactRole: 'Head custodian',
    },
    inspections: [{ daysAgo: 130, result: 'pass' }],
  },
  {
    occupancy: {
      name: 'The Copper Kettle',
      address: '52 Main Street, Suite A',
      lat: 44.5228,
      lng: -89.5722,
    },
    inspections: [
      {
        daysAgo: 5,
        result: 'fail',
        violations: [
          'Hood suppression system is overdue for service',
          'Grease has built up in the duct',
        ],
        followUpDays: 14,
      },
    ],
  },
  {
    occupancy: {
      name: 'Main Street Laundry',
      address: '52 Main Street, Suite B',
      lat: 44.5228,
      lng: -89.5721,
    },
    inspections: [{ daysAgo: 5, result: 'pass' }],
  },
  { occupancy: { name: 'Grange Hall', address: '310 Church Street' } },
  {
    occupancy: {
      name: 'Quarry Road Auto Body',
      address: '2200 Quarry Road',
      lat: 44.5461,
      lng: -89.6078,
    },
  },
];
