/** Creates records through the API, on the fake server or the real one. */

import type { ApiMember } from '@dev/api-users';

import { changeStatus, createIncident } from '@/api/incidents';
import type { CreateIncidentRequest, ResponderState } from '@/api/schema';

export function openIncident(
  { client }: ApiMember,
  overrides: Partial<CreateIncidentRequest> = {},
) {
  return createIncident(client, { type: 'fire', address: '418 Alder Street', ...overrides });
}

export function setStatus({ client }: ApiMember, incidentId: string, state: ResponderState) {
  return changeStatus(client, incidentId, { state });
}
