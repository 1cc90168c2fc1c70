import type { Apparatus, Incident } from '@/api/schema';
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

/** Returns the fields that can take the current time: the blank ones after the last given time. */
export function listRecordableFields(
  { closedAt }: Pick<Incident, 'closedAt'>,
  times: ResponseTimes,
  now: number,
): TimeField[] {
  if (closedAt && now - toEpochMs(closedAt) > RECORDING_PERIOD_AFTER_CLOSE_MS) return [];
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
