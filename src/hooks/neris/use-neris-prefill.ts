import type { NerisPrefill, Report } from '@/api/schema';
import type { ReportedIncident } from '@/lib/reports';

import { useNerisSettings } from './use-neris';

/** Only the server splits an address into its parts. Without `report`, all of it is the street. */
export function useNerisPrefill(incident: ReportedIncident, report?: Report | null): NerisPrefill {
  const settings = useNerisSettings();
  const location = {
    street: incident.address,
    city: settings?.defaultCity,
    state: settings?.defaultState,
  };
  return report?.nerisPrefill ?? { location, proposedCallTime: incident.openedAt };
}
