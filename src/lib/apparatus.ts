import type { Apparatus, ApparatusStatus } from '@/api/schema';
import { t } from '@/translations';

import { formatTimeAgo } from './instants';
import { joinDetails } from './text';
import type { Tone } from './theme';

const MAX_PREFETCHED_APPARATUS = 12;

export const APPARATUS_STATUSES = [
  'in_service',
  'out_of_service',
  'retired',
] as const satisfies ApparatusStatus[];

export const APPARATUS_FILTERS = ['all', 'check_due', ...APPARATUS_STATUSES] as const;

export type ApparatusFilter = (typeof APPARATUS_FILTERS)[number];

export const APPARATUS_STATUS_TONES: Record<ApparatusStatus, Tone> = {
  in_service: 'success',
  out_of_service: 'danger',
  retired: 'neutral',
};

/** An apparatus as an incident or a report lists it. */
export interface ApparatusReference {
  id: string;
  unitNumber: string;
  removedAt?: string | null;
}

/** Marks a removed apparatus, because another can have taken its number. */
export function formatUnitNumber({ unitNumber, removedAt }: ApparatusReference): string {
  return removedAt ? t('apparatus.removedUnitNumber', { unitNumber }) : unitNumber;
}

export function getApparatusSearchText(apparatus: Apparatus): string {
  return joinDetails(apparatus.unitNumber, apparatus.kind, apparatus.stationName, apparatus.vin);
}

export function formatLastCheck(lastCheckedAt: string | null, now: number): string {
  return lastCheckedAt
    ? t('apparatus.checkedAgo', { timeAgo: formatTimeAgo(lastCheckedAt, now) })
    : t('apparatus.neverChecked');
}

export function isActiveApparatus({ status }: Apparatus): boolean {
  return status !== 'retired';
}

/** `all` moves retired apparatus to the end. */
export function filterFleet(fleet: Apparatus[], filter: ApparatusFilter): Apparatus[] {
  if (filter === 'all')
    return [...fleet.filter(isActiveApparatus), ...filterFleet(fleet, 'retired')];
  if (filter === 'check_due') return fleet.filter(({ isCheckDue }) => isCheckDue);
  return fleet.filter(({ status }) => status === filter);
}

/** Returns the apparatus whose equipment lists load in advance, those of `stationId` first. */
export function listPrefetchedApparatus(fleet: Apparatus[], stationId: string | null): Apparatus[] {
  return fleet
    .filter(isActiveApparatus)
    .sort(
      (first, second) =>
        Number(second.stationId === stationId) - Number(first.stationId === stationId),
    )
    .slice(0, MAX_PREFETCHED_APPARATUS);
}
