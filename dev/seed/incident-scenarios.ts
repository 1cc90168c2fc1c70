import type { IncidentType } from '@/api/schema';

export interface IncidentScenario {
  type: IncidentType;
  address: string;
  lat: number;
  lng: number;
  notes: string;
  narrative: string;
  actionsTaken: string;
  propertyLoss?: number;
}

export const INCIDENT_SCENARIOS: IncidentScenario[] = [
  {
    type: 'ems',
    address: '230 Birch Way',
    lat: 44.5191,
    lng: -89.5812,
    notes: 'Fall in the kitchen, conscious and breathing',
    narrative:
      'Found one adult on the kitchen floor, alert, with hip pain. Care was transferred to the ambulance crew.',
    actionsTaken: 'Assessed the patient and assisted with the lift.',
  },
  {
    type: 'rescue',
    address: 'Route 9 at Quarry Road',
    lat: 44.5472,
    lng: -89.6104,
    notes: 'Two vehicles, one driver trapped',
    narrative:
      'Two cars collided at the crossing. One driver was pinned by the door and was freed in eleven minutes.',
    actionsTaken: 'Stabilized both vehicles, removed the door and directed traffic.',
    propertyLoss: 18_500,
  },
  {
    type: 'fire',
    address: '64 Tamarack Court',
    lat: 44.5308,
    lng: -89.5629,
    notes: 'Flames from the chimney, everyone is outside',
    narrative:
      'Creosote was burning in the flue. The thermal camera showed no extension into the attic or the walls.',
    actionsTaken: 'Put out the flue with dry chemical and ventilated the living room.',
    propertyLoss: 2400,
  },
  {
    type: 'ems',
    address: '900 Lakeview Drive',
    lat: 44.5124,
    lng: -89.5541,
    notes: 'Resident short of breath, room 12',
    narrative:
      'Staff led the crew to a resident who was short of breath. Breathing eased on oxygen before the ambulance arrived.',
    actionsTaken: 'Gave oxygen and monitored vital signs.',
  },
  {
    type: 'hazmat',
    address: '15 Mill Road',
    lat: 44.5279,
    lng: -89.5893,
    notes: 'Diesel leaking from a delivery truck',
    narrative:
      'A split fuel line had released about eight gallons of diesel in the yard. None reached the storm drain.',
    actionsTaken: 'Diked the drain, clamped the line and spread absorbent.',
  },
  {
    type: 'service',
    address: '7 Pond Street',
    lat: 44.5217,
    lng: -89.5701,
    notes: 'Burst pipe, water in the basement',
    narrative:
      'A frozen pipe had burst and left four inches of water around the furnace. The owner will call a plumber.',
    actionsTaken: 'Shut off the water and the power, and pumped out the basement.',
  },
  {
    type: 'other',
    address: '120 School Street',
    lat: 44.5253,
    lng: -89.5668,
    notes: 'Automatic alarm, kitchen zone',
    narrative:
      'Steam from the dishwasher had set off the kitchen detector. A walk through the building found no smoke or heat.',
    actionsTaken: 'Checked the building and reset the panel.',
  },
];
