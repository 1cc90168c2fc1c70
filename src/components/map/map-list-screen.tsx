import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { MapMarker } from '@/adapters/map';
import type { Incident } from '@/api/schema';
import { Notice } from '@/components/common/notice';
import { PagedList } from '@/components/common/paged-list';
import { getVisibleData, QueryFallback, type QueryState } from '@/components/common/query-content';
import { ContentColumn, Screen, type ScreenProps } from '@/components/common/screen';
import { Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { useMapAvailability } from '@/hooks/map/use-map-availability';
import { useRecentCoordinates } from '@/hooks/map/use-recent-coordinates';
import { t } from '@/translations';

import { MapPanelLayout } from './map-panel-layout';
import { StateCounts } from './state-counts';

interface MapListScreenProps<Item> extends Omit<ScreenProps, 'children'> {
  /** The incidents whose responders the header counts. */
  incidents: Incident[];
  markers: MapMarker[];
  query: QueryState<Item[]>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  /** Shown above the rows while the map is visible. */
  mapNotice?: ReactNode;
  /** The safe-area inset, on a screen that has no tab bar. */
  bottomInset?: number;
}

/** A map with its list. Without a map, or by choice, the list takes the whole screen. */
export function MapListScreen<Item extends { id: string }>({
  incidents,
  markers,
  query,
  renderItem,
  emptyState,
  mapNotice,
  bottomInset = 0,
  actions,
  ...screenProps
}: MapListScreenProps<Item>) {
  const map = useMapAvailability();
  const recentCoordinates = useRecentCoordinates();
  const [isListPreferred, setIsListPreferred] = useState(false);
  const items = getVisibleData(query);

  const viewToggle = map.isAvailable && (
    <IconButton
      icon={isListPreferred ? MapIcon : List}
      label={t(isListPreferred ? 'map.showMap' : 'map.showList')}
      onPress={() => setIsListPreferred(!isListPreferred)}
    />
  );
  const unavailableNotice = !map.isAvailable && (
    <ContentColumn className="pt-3">
      <Notice
        tone="neutral"
        icon={MapPinOff}
        title={t('map.unavailable.title')}
        message={t(map.hasFailed ? 'map.unavailable.failed' : 'map.unavailable.notConfigured')}
        onPress={map.hasFailed ? map.retryLoading : undefined}
      />
    </ContentColumn>
  );

  return (
    <Screen
      actions={
        <>
          {actions}
          {viewToggle}
        </>
      }
      {...screenProps}
    >
      {incidents.length > 0 && <StateCounts incidents={incidents} />}
      {map.isAvailable && !isListPreferred ? (
        <MapPanelLayout
          markers={markers}
          cameraTargets={markers.length === 0 ? recentCoordinates : undefined}
          onLoadError={map.recordFailure}
          hasRows={Boolean(items?.length)}
          safeBottomInset={bottomInset}
        >
          <FlatList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => renderItem(item)}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={mapNotice ? <View className="px-4 pt-2">{mapNotice}</View> : null}
            ListEmptyComponent={items ? emptyState : <QueryFallback isCompact query={query} />}
            contentContainerStyle={{ paddingTop: 8, paddingBottom: bottomInset + 4 }}
          />
        </MapPanelLayout>
      ) : (
        <PagedList
          query={query}
          renderItem={renderItem}
          emptyState={emptyState}
          header={unavailableNotice}
        />
      )}
    </Screen>
  );
}
