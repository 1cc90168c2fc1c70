import { z } from 'zod';

import type { Incident } from '@/api/schema';
import { t } from '@/translations';

import { isActiveState } from './transitions';
import { shortTextSchema } from './validation';

export const stationFormSchema = z.object({
  name: shortTextSchema.min(1, t('stations.form.nameRequired')),
});

/** Keeps the station's incidents, those of no station, and those that the member is active on. */
export function filterLiveIncidents(incidents: Incident[], stationId: string | null): Incident[] {
  if (stationId === null) return incidents;
  return incidents.filter(
    (incident) =>
      incident.stationId === stationId ||
      incident.stationId === null ||
      isActiveState(incident.ownState),
  );
}
