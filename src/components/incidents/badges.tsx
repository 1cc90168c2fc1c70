import type { Incident, ResponderState } from '@/api/schema';
import { Badge } from '@/components/ui/badge';
import { DISPLAY_STATUS_TONES, getDisplayStatus, RESPONDER_STATE_TONES } from '@/lib/incidents';
import { t } from '@/translations';

export function IncidentStatusBadge({ incident }: { incident: Incident }) {
  const status = getDisplayStatus(incident);
  return <Badge tone={DISPLAY_STATUS_TONES[status]} label={t(`incidents.statuses.${status}`)} />;
}

export function ResponderStateBadge({ state }: { state: ResponderState }) {
  return <Badge tone={RESPONDER_STATE_TONES[state]} label={t(`incidents.states.${state}`)} />;
}
