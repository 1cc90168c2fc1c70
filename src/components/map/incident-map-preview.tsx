import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Signpost from 'lucide-react-native/icons/signpost';
import { View } from 'react-native';

import type { Incident } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/common/use-services';
import { useMapAvailability } from '@/hooks/map/use-map-availability';
import { getCoordinates } from '@/lib/coordinates';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

import { MarkerMap } from './marker-map';
import { buildIncidentMarkers } from './markers';

/** The bottom of an incident's summary card: its pin, and the ways to a full map. */
export function IncidentMapPreview({ incident }: { incident: Incident }) {
  const { openMapsApp } = useServices().adapters.map;
  const map = useMapAvailability();
  const coordinates = getCoordinates(incident);
  const openDispatchMap = () => router.navigate(`/incidents/${incident.id}/map`);

  function openDirections() {
    openMapsApp(incident.address, coordinates).catch(() => showToast(t('map.noMapsApp'), 'danger'));
  }

  return (
    <>
      {coordinates && map.isAvailable && (
        <View className="h-28">
          <MarkerMap
            isInteractive={false}
            markers={buildIncidentMarkers(incident)}
            onPress={openDispatchMap}
            onLoadError={map.recordFailure}
          />
        </View>
      )}
      <View className="flex-row flex-wrap border-t border-border">
        {incident.status !== 'closed' && (
          <Button
            variant="link"
            className="grow"
            icon={MapIcon}
            label={t('map.dispatchMap')}
            onPress={openDispatchMap}
          />
        )}
        <Button
          variant="link"
          className="grow"
          icon={Signpost}
          label={t('map.directions')}
          onPress={openDirections}
        />
      </View>
    </>
  );
}
