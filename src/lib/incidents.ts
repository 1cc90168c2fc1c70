import type { Incident, IncidentStatus, IncidentType, ResponderState } from '@/api/schema';
import { t } from '@/translations';

import { splitIntoWords } from './text';
import type { Tone } from './theme';
import { isActiveState } from './transitions';

export const INCIDENT_TYPES = [
  'fire',
  'ems',
  'rescue',
  'hazmat',
  'service',
  'other',
] as const satisfies IncidentType[];

export const INCIDENT_TYPE_OPTIONS = INCIDENT_TYPES.map((value) => ({
  value,
  label: t(`incidents.types.${value}`),
}));

export type DisplayStatus = IncidentStatus | 'reported' | 'voided';

export const DISPLAY_STATUS_TONES: Record<DisplayStatus, Tone> = {
  open: 'danger',
  active: 'warning',
  closed: 'neutral',
  reported: 'success',
  voided: 'neutral',
};

export const RESPONDER_STATE_TONES: Record<ResponderState, Tone> = {
  responding: 'warning',
  on_scene: 'success',
  cleared: 'neutral',
};

const ADDRESS_ABBREVIATIONS = new Map(
  Object.entries({
    avenue: 'ave',
    boulevard: 'blvd',
    court: 'ct',
    drive: 'dr',
    highway: 'hwy',
    lane: 'ln',
    place: 'pl',
    road: 'rd',
    street: 'st',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);

export function getDisplayStatus(incident: Incident): DisplayStatus {
  if (incident.voidedAt) return 'voided';
  return incident.reportStatus === 'approved' ? 'reported' : incident.status;
}

/** A closed incident's responder count is always 0, so its card shows the total instead. */
export function getCardCount(incident: Incident): number {
  return incident.status === 'closed' ? incident.totalResponded : incident.responderCount;
}

/** Moves the incidents that the member is on to the start, and keeps the order otherwise. */
export function sortOwnIncidentsFirst(incidents: Incident[]): Incident[] {
  return [
    ...incidents.filter(({ ownState }) => isActiveState(ownState)),
    ...incidents.filter(({ ownState }) => !isActiveState(ownState)),
  ];
}

function normalizeAddress(address: string): string {
  return splitIntoWords(address)
    .map((word) => ADDRESS_ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

export function findIncidentAtAddress(incidents: Incident[], address: string) {
  const normalized = normalizeAddress(address);
  if (normalized === '') return undefined;
  return incidents.find((incident) => normalizeAddress(incident.address) === normalized);
}
