import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import type { MapMarker } from '@/adapters/map';
import type { Incident } from '@/api/schema';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { type Coordinates, getCoordinates } from '@/lib/coordinates';
import { formatDuration } from '@/lib/instants';
import { abbreviateName, type LiveLocation } from '@/lib/responder-locations';
import { getInitials, joinDetails } from '@/lib/text';
import { t } from '@/translations';

// A marker's anchor is a fraction of its height, so pins have fixed sizes and unscaled text.
const SYMBOL_SIZE = 52;
const LABEL_HEIGHT = 24;
const LABEL_OVERLAP = 4;
const SYMBOL_STYLE = { width: SYMBOL_SIZE, height: SYMBOL_SIZE };
const LABELED_ANCHOR_Y = SYMBOL_SIZE / 2 / (SYMBOL_SIZE + LABEL_HEIGHT - LABEL_OVERLAP);

function IncidentSymbol({ icon }: { icon: LucideIcon }) {
  return (
    <View className="items-center justify-center" style={SYMBOL_STYLE}>
      <View className="absolute inset-0 rounded-2xl bg-danger-fill opacity-25" />
      <View className="h-10 w-10 items-center justify-center rounded-xl border-2 border-on-fill bg-danger-fill">
        <Icon as={icon} color="on-fill" />
      </View>
    </View>
  );
}

function PinLabel({ name, detail }: { name: string; detail?: string }) {
  return (
    <View
      className="max-w-40 flex-row items-center rounded-full border border-input-border bg-surface px-2"
      style={{ height: LABEL_HEIGHT, marginTop: -LABEL_OVERLAP }}
    >
      <Text allowFontScaling={false} numberOfLines={1} className="shrink font-semibold text-xs">
        {name}
      </Text>
      {detail ? (
        <Text allowFontScaling={false} className="shrink-0 font-semibold text-xs">
          {` · ${detail}`}
        </Text>
      ) : null}
    </View>
  );
}

function ResponderPin({ location, hasLabel }: { location: LiveLocation; hasLabel: boolean }) {
  const { memberName, isStale, isApproximate } = location;
  const age = formatDuration(location.ageMs);
  const fillClass = isStale ? 'bg-neutral-fill' : 'bg-warning-fill';
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(
        t(isStale ? 'map.pins.stale' : 'map.pins.live', { name: memberName, age }),
        isApproximate && t('map.approximate'),
      )}
      className="items-center"
    >
      <View className="items-center justify-center" style={SYMBOL_STYLE}>
        {isApproximate && (
          <View className={cn('absolute inset-0 rounded-full opacity-30', fillClass)} />
        )}
        <View
          className={cn(
            'h-9 w-9 items-center justify-center rounded-full border-2 border-on-fill',
            fillClass,
          )}
        >
          <Text
            allowFontScaling={false}
            className={cn('font-bold text-xs', isStale ? 'text-on-fill' : 'text-on-warning-fill')}
          >
            {getInitials(memberName)}
          </Text>
        </View>
      </View>
      {hasLabel && <PinLabel name={abbreviateName(memberName)} detail={age} />}
    </View>
  );
}

export function buildResponderMarker(location: LiveLocation, { hasLabel = true } = {}): MapMarker {
  return {
    id: location.memberId,
    coordinates: location,
    anchorY: hasLabel ? LABELED_ANCHOR_Y : 0.5,
    element: <ResponderPin location={location} hasLabel={hasLabel} />,
  };
}

/** Returns no marker for an incident without coordinates. */
export function buildIncidentMarkers(
  incident: Incident,
  { hasLabel = false, onPress }: { hasLabel?: boolean; onPress?: () => void } = {},
): MapMarker[] {
  const { id, address, type } = incident;
  const coordinates = getCoordinates(incident);
  if (!coordinates) return [];

  const Container = onPress ? Pressable : View;
  const element = (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={t('map.pins.incident', { address })}
      onPress={onPress}
      className="items-center"
    >
      <IncidentSymbol icon={INCIDENT_TYPE_ICONS[type]} />
      {hasLabel && <PinLabel name={address} />}
    </Container>
  );
  return [{ id, coordinates, anchorY: hasLabel ? LABELED_ANCHOR_Y : 0.5, element }];
}

export function buildSelectionMarker(coordinates: Coordinates): MapMarker {
  return { id: 'selection', coordinates, anchorY: 0.5, element: <IncidentSymbol icon={MapPin} /> };
}
