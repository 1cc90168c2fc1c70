import { AccessibilityInfo, Vibration } from 'react-native';
import { createStore } from 'zustand';

import type { Incident } from '@/api/schema';
import { isBackdated } from '@/lib/incident-form';
import { t } from '@/translations';

const VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

/** Raises one alert for each incident that appears after the first list that it is given. */
export function createIncidentAlerts(memberId: string) {
  const store = createStore<{ incidentIds: string[] }>(() => ({ incidentIds: [] }));
  const knownIds = new Set<string>();
  let hasBaseline = false;

  const isNewIncident = ({ id, createdBy, openedAt, ownState }: Incident) =>
    !knownIds.has(id) &&
    createdBy !== memberId &&
    ownState === null &&
    !isBackdated(openedAt, Date.now());

  return {
    store,

    recordIncidents(incidents: Incident[]) {
      const added = hasBaseline ? incidents.filter(isNewIncident) : [];
      hasBaseline = true;
      incidents.forEach(({ id }) => knownIds.add(id));
      if (added.length === 0) return;

      store.setState(({ incidentIds }) => ({
        incidentIds: [...incidentIds, ...added.map(({ id }) => id)],
      }));
      Vibration.vibrate(VIBRATION_PATTERN_MS);
      AccessibilityInfo.announceForAccessibility(
        added.map(({ address }) => t('alerts.announcement', { address })).join(' '),
      );
    },

    dismissAlert(incidentId: string) {
      store.setState(({ incidentIds }) => ({
        incidentIds: incidentIds.filter((id) => id !== incidentId),
      }));
    },
  };
}
