import type { Apparatus, AssignedApparatus, Incident } from '@/api/schema';
import { t } from '@/translations';

import { HOUR_MS, toEpochMs } from './instants';
import { type ResponseTimes, TIME_FIELDS, type TimeField } from './response-times';

const MAX_LISTED_UNIT_NUMBERS = 4;

/** An apparatus often clears shortly after the dispatcher has closed the incident. */
const RECORDING_PERIOD_AFTER_CLOSE_MS = HOUR_MS;

/** Returns the warnings for assigning `apparatus` to an incident that it is not on. */
export function listAssignmentWarnings({
  unitNumber,
  status,
  currentIncidents,
}: Apparatus): string[] {
  return [
    ...(status === 'out_of_service' ? [t('apparatus.assign.outOfService', { unitNumber })] : []),
    ...currentIncidents.map(({ number, address }) =>
      t('apparatus.assign.onOtherIncident', { unitNumber, number, address }),
    ),
  ];
}

/**
 * Returns the fields that can take the current time: the blank ones after the last given time.
 * After the close that is only `clearedAt`, because a later arrival would distort response times.
 */
export function listRecordableFields(
  { closedAt }: Pick<Incident, 'closedAt'>,
  times: ResponseTimes,
  now: number,
): TimeField[] {
  if (closedAt) {
    const isRecent = now - toEpochMs(closedAt) <= RECORDING_PERIOD_AFTER_CLOSE_MS;
    return isRecent && times.clearedAt === null ? ['clearedAt'] : [];
  }
  return TIME_FIELDS.slice(TIME_FIELDS.findLastIndex((field) => times[field] !== null) + 1);
}

/** Lists the apparatus that have not cleared, as in `Engine 1, Medic 1`. */
export function formatUnclearedApparatus({ apparatus }: Incident): string {
  const unitNumbers = apparatus
    .filter(({ clearedAt }) => !clearedAt)
    .map(({ unitNumber }) => unitNumber);
  const listed = unitNumbers.slice(0, MAX_LISTED_UNIT_NUMBERS).join(', ');
  const count = unitNumbers.length - MAX_LISTED_UNIT_NUMBERS;
  return count > 0 ? t('apparatus.truncatedList', { listed, count }) : listed;
}

/** A time that a dispatcher recorded with one press. */
export interface RecordedTime {
  incidentId: string;
  apparatusId: string;
  /** Distinguishes the assignment from a later one of the same apparatus. */
  assignedAt: string;
  field: TimeField;
  time: string;
}

/** A time that the server has stored since, from this phone or another, takes precedence. */
export function isTimeApplicable(
  { apparatusId, assignedAt, field }: RecordedTime,
  assignment: AssignedApparatus,
): boolean {
  return (
    assignment.id === apparatusId && assignment.assignedAt === assignedAt && !assignment[field]
  );
}

/** Shows queued times as the server will store them, before it has answered. */
export function applyPendingTimes<T extends Incident>(incident: T, pending: RecordedTime[]): T {
  const entries = pending.filter(({ incidentId }) => incidentId === incident.id);
  if (entries.length === 0) return incident;
  const applyTime = (assignment: AssignedApparatus, entry: RecordedTime) =>
    isTimeApplicable(entry, assignment) ? { ...assignment, [entry.field]: entry.time } : assignment;
  return {
    ...incident,
    apparatus: incident.apparatus.map((assignment) => entries.reduce(applyTime, assignment)),
  };
}
