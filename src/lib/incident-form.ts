import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import type { Incident, UpdateIncidentRequest } from '@/api/schema';
import { t } from '@/translations';

import { pickChangedFields } from './changed-fields';
import { formatCoordinates, getCoordinates } from './coordinates';
import { INCIDENT_TYPES } from './incidents';
import { HOUR_MS, toEpochMs } from './instants';
import { coordinatesSchema, longTextSchema, shortTextSchema } from './validation';

export const incidentFormSchema = z.object({
  type: z.enum(INCIDENT_TYPES, t('incidents.form.typeRequired')),
  address: shortTextSchema.min(1, t('incidents.form.addressRequired')),
  /** A chosen suggestion. Without one, the server links by `address`. */
  occupancyId: z.string().optional(),
  notes: longTextSchema,
  coordinates: coordinatesSchema,
  externalNumber: shortTextSchema,
  stationId: z.string().nullable(),
  /** Null means the time at which the server receives the incident. */
  openedAt: z.string().nullable(),
  shouldClose: z.boolean(),
});

export type IncidentFormInput = z.input<typeof incidentFormSchema>;
export type IncidentFormOutput = z.output<typeof incidentFormSchema>;

export const NEW_INCIDENT_VALUES: DefaultValues<IncidentFormInput> = {
  address: '',
  notes: '',
  coordinates: '',
  externalNumber: '',
  stationId: null,
  openedAt: null,
  shouldClose: false,
};

export function buildIncidentFormValues(incident: Incident): IncidentFormInput {
  return {
    type: incident.type,
    address: incident.address,
    notes: incident.notes,
    coordinates: formatCoordinates(getCoordinates(incident)),
    externalNumber: incident.externalNumber ?? '',
    stationId: incident.stationId,
    openedAt: incident.openedAt,
    shouldClose: false,
  };
}

export function buildIncidentFields(values: IncidentFormOutput) {
  return {
    type: values.type,
    address: values.address,
    occupancyId: values.occupancyId,
    notes: values.notes,
    lat: values.coordinates?.lat ?? null,
    lng: values.coordinates?.lng ?? null,
    externalNumber: values.externalNumber || null,
    stationId: values.stationId,
    openedAt: values.openedAt,
  };
}

/** Returns only the edited fields, so that a save keeps another dispatcher's edits to the rest. */
export function buildIncidentChanges(
  original: Incident,
  values: IncidentFormOutput,
): UpdateIncidentRequest {
  const originalFields = buildIncidentFields(
    incidentFormSchema.parse(buildIncidentFormValues(original)),
  );
  return pickChangedFields(originalFields, buildIncidentFields(values));
}

/** Returns whether `openedAt` is over an hour before `now`, as in a late entry. */
export function isBackdated(openedAt: string | null, now: number): boolean {
  return openedAt !== null && now - toEpochMs(openedAt) > HOUR_MS;
}
