import { z } from 'zod';

import type { OccupancyContent, UpdateOccupancyRequest } from '@/api/schema';
import { t } from '@/translations';

import { pickChangedFields } from './changed-fields';
import { formatCoordinates, getCoordinates } from './coordinates';
import { coordinatesSchema, shortTextSchema } from './validation';

export const occupancyFormSchema = z
  .object({
    name: shortTextSchema.min(1, t('occupancies.form.nameRequired')),
    address: shortTextSchema.min(1, t('occupancies.form.addressRequired')),
    coordinates: coordinatesSchema,
    stationId: z.string().nullable(),
  })
  .transform(({ coordinates, ...fields }) => ({
    ...fields,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
  }));

export type OccupancyFormInput = z.input<typeof occupancyFormSchema>;

export function buildOccupancyFormValues(occupancy?: OccupancyContent): OccupancyFormInput {
  return {
    name: occupancy?.name ?? '',
    address: occupancy?.address ?? '',
    coordinates: occupancy ? formatCoordinates(getCoordinates(occupancy)) : '',
    stationId: occupancy?.stationId ?? null,
  };
}

/** Compares with `original` as the form shows it, so rounded coordinates do not count as an edit. */
export function buildOccupancyChanges(
  original: OccupancyContent,
  edited: OccupancyContent,
): UpdateOccupancyRequest {
  return pickChangedFields(occupancyFormSchema.parse(buildOccupancyFormValues(original)), edited);
}
