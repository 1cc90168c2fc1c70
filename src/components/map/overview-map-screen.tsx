import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';

import type { Incident } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { IncidentStatusBadge } from '@/components/incidents/badges';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { useIsNarrowLayout, useIsShortLayout } from '@/hooks/common/use-layout';
import { usePermission } from '@/hooks/departments/use-department';
import { useIncidentsInProgress } from '@/hooks/incidents/use-incidents';
import { useLiveLocations } from '@/hooks/map/use-live-locations';
import { getCoordinates } from '@/lib/coordinates';
import { countResponderStates } from '@/lib/responder-locations';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { MapListScreen } from './map-list-screen';
import { buildIncidentMarkers, buildResponderMarker } from './markers';

function openDispatchMap({ id }: Incident) {
  router.navigate(`/incidents/${id}/map`);
}

/** The Map tab: every incident in progress. */
export function OverviewMapScreen() {
  const { data, error } = useIncidentsInProgress();
  const { locations, refetchWithIncidents: refetch } = useLiveLocations();
  const canDispatch = usePermission('dispatch_incidents');
  const isNarrow = useIsNarrowLayout();
  const isShort = useIsShortLayout();
  // On a small map, labels would cover other pins.
  const hasLabel = !isNarrow && !isShort;

  const incidents = data ?? [];
  const incidentIds = new Set(incidents.map(({ id }) => id));
  // A member who responds to two incidents has a ping for each. The newest is inserted last.
  const locationsByMember = new Map(
    locations
      .filter(({ incidentId }) => incidentIds.has(incidentId))
      .sort((first, second) => second.ageMs - first.ageMs)
      .map((location) => [location.memberId, location]),
  );
  const responderMarkers = locations
    .filter((location) => locationsByMember.get(location.memberId) === location)
    .map((location) => buildResponderMarker(location, { hasLabel }));
  const incidentMarkers = incidents.flatMap((incident) =>
    buildIncidentMarkers(incident, { hasLabel, onPress: () => openDispatchMap(incident) }),
  );

  return (
    <MapListScreen
      navigation="menu"
      title={t('common.tabs.map')}
      subtitle={data && t('home.callsInProgress', { count: incidents.length })}
      incidents={incidents}
      markers={[...responderMarkers, ...incidentMarkers]}
      query={{ data, error, refetch }}
      renderItem={(incident) => <IncidentRow incident={incident} />}
      emptyState={
        <EmptyState
          isCompact
          icon={MapIcon}
          title={t('map.empty.title')}
          message={t('map.empty.message')}
        >
          {canDispatch && (
            <Button
              icon={Plus}
              label={t('incidents.new')}
              onPress={() => router.navigate('/incidents/new')}
            />
          )}
        </EmptyState>
      }
    />
  );
}

function IncidentRow({ incident }: { incident: Incident }) {
  const counts = countResponderStates([incident]);
  return (
    <ListRow
      title={incident.address}
      subtitle={joinDetails(
        t(`incidents.types.${incident.type}`),
        t('incidents.liveCounts', {
          respondingCount: counts.responding,
          onSceneCount: counts.on_scene,
        }),
        !getCoordinates(incident) && t('map.noPin.short'),
      )}
      leading={<IconTile icon={INCIDENT_TYPE_ICONS[incident.type]} tone="danger" />}
      status={<IncidentStatusBadge incident={incident} />}
      onPress={() => openDispatchMap(incident)}
    />
  );
}
