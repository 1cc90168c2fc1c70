import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Incident } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { QueryScreen } from '@/components/common/query-content';
import { NoResponders } from '@/components/incidents/no-responders';
import { IconButton } from '@/components/ui/icon-button';
import { usePermission } from '@/hooks/departments/use-department';
import { useIncident } from '@/hooks/incidents/use-incidents';
import { useLiveLocations } from '@/hooks/map/use-live-locations';
import { useMemberStatusEntry } from '@/hooks/map/use-member-status-entry';
import { getCoordinates } from '@/lib/coordinates';
import { listLocatedResponders, type LocatedResponder } from '@/lib/responder-locations';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { MapListScreen } from './map-list-screen';
import { buildIncidentMarkers, buildResponderMarker } from './markers';
import { MemberStatusSheets } from './member-status-sheets';
import { ResponderRow } from './responder-row';

/** One incident, and who is coming to it from where. */
export function DispatchMapScreen({ id }: { id: string }) {
  const { query, summary } = useIncident(id);
  const { locations, refetchWithIncidents: refetch } = useLiveLocations();
  const canDispatch = usePermission('dispatch_incidents');
  const statusEntry = useMemberStatusEntry();
  const insets = useSafeAreaInsets();

  const { data: detail, error } = query;
  const responders = detail && listLocatedResponders(detail, locations);
  const responderMarkers = (responders ?? []).flatMap(({ location }) =>
    location ? buildResponderMarker(location) : [],
  );
  const canSetStatus = canDispatch && detail !== undefined && detail.status !== 'closed';

  function renderResponder(responder: LocatedResponder) {
    const member = {
      id: responder.memberId,
      name: responder.memberName,
      rank: responder.memberRank,
    };
    return (
      <ResponderRow
        responder={responder}
        onPress={canSetStatus ? () => statusEntry.selectMember(member) : undefined}
      />
    );
  }

  const renderMissingPinNotice = (incident: Incident) =>
    !getCoordinates(incident) && (
      <Notice
        tone="neutral"
        icon={MapPinOff}
        title={t('map.noPin.title')}
        message={canDispatch ? t('map.noPin.action') : undefined}
        onPress={canDispatch ? () => router.navigate(`/incidents/${id}/edit`) : undefined}
      />
    );

  return (
    <QueryScreen title={t('map.dispatchMap')} query={{ data: summary, error, refetch }}>
      {(incident) => (
        <>
          <MapListScreen
            title={incident.address}
            subtitle={joinDetails(t(`incidents.types.${incident.type}`), incident.number)}
            actions={
              canSetStatus && (
                <IconButton
                  icon={RadioTower}
                  label={t('map.memberStatus.action')}
                  onPress={statusEntry.picker.open}
                />
              )
            }
            incidents={[incident]}
            markers={[...responderMarkers, ...buildIncidentMarkers(incident)]}
            query={{ data: responders, error, refetch }}
            renderItem={renderResponder}
            mapNotice={renderMissingPinNotice(incident)}
            bottomInset={insets.bottom}
            emptyState={<NoResponders incident={incident} />}
          />
          {canSetStatus && <MemberStatusSheets incident={detail} entry={statusEntry} />}
        </>
      )}
    </QueryScreen>
  );
}
