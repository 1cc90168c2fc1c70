import type { Apparatus, ApparatusStatus } from '@/api/schema';
import { t } from '@/translations';

import { joinDetails } from './text';
import type { Tone } from './theme';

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
