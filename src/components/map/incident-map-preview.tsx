import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { View } from 'react-native';

import type { Incident } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { useMapAvailability } from '@/hooks/map/use-map-availability';
import { getCoordinates } from '@/lib/coordinates';
import { t } from '@/translations';

import { DirectionsButton } from './directions-button';
import { MarkerMap } from './marker-map';
import { buildIncidentMarkers } from './markers';

/** The bottom of an incident's summary card: its pin, and the ways to a full map. */
export function IncidentMapPreview({ incident }: { incident: Incident }) {
  const map = useMapAvailability();
  const coordinates = getCoordinates(incident);
  const openDispatchMap = () => router.navigate(`/incidents/${incident.id}/map`);

  return (
    <>
      {coordinates && map.isAvailable && (
        <View className="h-28">
          <MarkerMap
            isInteractive={false}
            // Mapbox does not report a tap on a marker to the map.
            markers={buildIncidentMarkers(incident, { onPress: openDispatchMap })}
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
        <DirectionsButton address={incident.address} coordinates={coordinates} />
      </View>
    </>
  );
}
