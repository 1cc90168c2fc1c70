import { saveNerisSettings } from '@/api/neris';
import type { Incident, NerisSection } from '@/api/schema';

import type { ApiMember } from '../api-users';

const HOUSE = 'RESIDENTIAL||DETACHED_SINGLE_FAMILY_DWELLING';
const TREATED_PATIENT = {
  care: 'PATIENT_EVALUATED_CARE_PROVIDED',
  transport: 'OTHER_AGENCY_TRANSPORT',
};

/** The answers for each of `INCIDENT_SCENARIOS`. */
const ANSWERS_BY_ADDRESS: Record<string, NerisSection> = {
  '230 Birch Way': {
    incidentTypes: ['MEDICAL||INJURY||FALL'],
    locationUse: HOUSE,
    actions: ['EMERGENCY_MEDICAL_CARE||PATIENT_ASSESSMENT'],
    patients: [{ ...TREATED_PATIENT, status: 'UNCHANGED' }],
  },
  'Route 9 at Quarry Road': {
    incidentTypes: ['RESCUE||TRANSPORTATION||MOTOR_VEHICLE_EXTRICATION_ENTRAPPED'],
    locationUse: 'ROADWAY_ACCESS||HIGHWAY_INTERSTATE',
    actions: ['HAZARDOUS_SITUATION_MITIGATION||VEHICLE_STABILIZATION'],
    otherAgencies: ['LAW_ENFORCEMENT', 'EMS'],
    casualties: [
      {
        personType: 'NONFF',
        injury: 'INJURED_NONFATAL',
        rescue: 'RESCUED_BY_FIREFIGHTER',
        rescueMethod: 'EXTRICATION',
      },
    ],
  },
  '64 Tamarack Court': {
    incidentTypes: ['FIRE||STRUCTURE_FIRE||CHIMNEY_FIRE'],
    locationUse: HOUSE,
    actions: [
      'SUPPRESSION||STRUCTURAL_FIRE_SUPPRESSION||INTERIOR',
      'VENTILATION||POSITIVE_PRESSURE',
    ],
    fire: { waterSupply: 'NONE', investigationNeed: 'NO_CAUSE_OBVIOUS' },
    structureFire: {
      arrivalCondition: 'SMOKE_FIRE_SHOWING',
      damage: 'MINOR_DAMAGE',
      floorOfOrigin: 1,
      roomOfOrigin: 'LIVING_SPACE',
      cause: 'OPERATING_EQUIPMENT',
    },
    alarms: {
      smokeAlarm: { presence: 'PRESENT', wasWorking: true, operation: 'OPERATED_ALERTED_OCCUPANT' },
      fireAlarm: { presence: 'NOT_PRESENT' },
      otherAlarm: { presence: 'PRESENT', types: ['CARBON_MONOXIDE'] },
      fireSuppression: { presence: 'NOT_PRESENT' },
    },
  },
  '900 Lakeview Drive': {
    incidentTypes: ['MEDICAL||ILLNESS||BREATHING_PROBLEMS'],
    locationUse: 'HEALTH_CARE||NURSING_HOME_ASSISTED_LIVING_RESIDENCE_ONSITE',
    actions: ['EMERGENCY_MEDICAL_CARE||PROVIDE_BASIC_LIFE_SUPPORT'],
    patients: [{ ...TREATED_PATIENT, status: 'IMPROVED' }],
  },
  // It has no `hazard`, so that the demo shows a checklist and a report that exports leave out.
  '15 Mill Road': {
    incidentTypes: ['HAZSIT||HAZARDOUS_MATERIALS||FUEL_SPILL_ODOR'],
    locationUse: 'OUTDOOR_INDUSTRIAL||INDUSTRIAL_YARD',
    actions: ['HAZARDOUS_SITUATION_MITIGATION||SPILL_CONTROL'],
  },
  '7 Pond Street': {
    incidentTypes: ['PUBSERV||CITIZEN_ASSIST||LEAK_FLOOD'],
    locationUse: HOUSE,
    actions: ['HAZARDOUS_SITUATION_MITIGATION||REMOVE_HAZARD'],
  },
  '120 School Street': {
    incidentTypes: ['NOEMERG||FALSE_ALARM||ACCIDENTAL_ALARM'],
    locationUse: 'EDUCATION||K_12_SCHOOLS',
    actions: ['INVESTIGATION'],
  },
};

export function enableNeris({ client }: ApiMember) {
  const settings = { nerisId: 'FD00000000', defaultCity: 'Larch Hollow', defaultState: 'WI' };
  return saveNerisSettings(client, settings);
}

export function buildNerisSection({ address, openedAt }: Incident): NerisSection {
  return { ...ANSWERS_BY_ADDRESS[address], callReceivedAt: openedAt, callAnsweredAt: openedAt };
}
