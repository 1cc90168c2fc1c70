import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';

import type { Incident, ResponderState } from '@/api/schema';
import { useDepartmentServices, useMembership } from '@/hooks/departments/use-department';
import { isActiveState } from '@/lib/transitions';
import { enqueueStatusChange } from '@/services/incidents/status-changes';

import { useIncidentsInProgress } from './use-incidents';

export type OwnStatus = ReturnType<typeof useOwnStatus>;

/** Sets the signed-in member's status, and tracks the incidents that they may be leaving. */
export function useOwnStatus() {
  const department = useDepartmentServices();
  const { member } = useMembership();
  const { data: incidentsInProgress = [] } = useIncidentsInProgress();
  const [previousIncidents, setPreviousIncidents] = useState<Incident[]>([]);

  return {
    /** The other incidents that the member was on when they joined one. */
    previousIncidents,

    /** Queues the change at once. It does not wait for the prompt about `previousIncidents`. */
    setOwnStatus(incident: Incident, state: ResponderState) {
      enqueueStatusChange(department, { incident, state, member });
      void impactAsync(ImpactFeedbackStyle.Heavy);
      if (isActiveState(state) && !isActiveState(incident.ownState)) {
        setPreviousIncidents(
          incidentsInProgress.filter(
            (other) => other.id !== incident.id && isActiveState(other.ownState),
          ),
        );
      }
    },

    clearPreviousIncidents() {
      for (const incident of previousIncidents) {
        enqueueStatusChange(department, { incident, state: 'cleared', member });
      }
    },

    dismissPreviousIncidents: () => setPreviousIncidents([]),
  };
}
