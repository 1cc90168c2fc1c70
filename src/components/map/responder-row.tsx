import { ListRow } from '@/components/common/list-row';
import { ResponderStateBadge } from '@/components/incidents/badges';
import { PendingMarker } from '@/components/sync/pending-marker';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { usePermission, useTimeZone } from '@/hooks/departments/use-department';
import { RESPONDER_STATE_TONES } from '@/lib/incidents';
import { formatDuration, formatTime } from '@/lib/instants';
import { formatDistance } from '@/lib/location';
import type { LiveLocation, LocatedResponder } from '@/lib/responder-locations';
import { joinDetails } from '@/lib/text';
import { isMutationOfKind } from '@/stores/sync-queue';
import { t } from '@/translations';

function describeLocation({ isStale }: LiveLocation, distanceM?: number): string {
  if (distanceM === undefined) return t('incidents.states.responding');
  return t(isStale ? 'map.staleDistance' : 'map.distance', { distance: formatDistance(distanceM) });
}

interface ResponderRowProps {
  responder: LocatedResponder;
  onPress?: () => void;
}

export function ResponderRow({ responder, onPress }: ResponderRowProps) {
  const timeZone = useTimeZone();
  const canViewLocations = usePermission('view_locations');
  const { id, memberName, state, occurredAt, location, distanceM } = responder;
  const subtitle = location
    ? describeLocation(location, distanceM)
    : joinDetails(
        t('map.since', { time: formatTime(occurredAt, timeZone) }),
        canViewLocations && state === 'responding' && t('map.noLocation'),
      );

  return (
    <ListRow
      title={memberName}
      subtitle={subtitle}
      leading={
        <Avatar
          name={memberName}
          tone={location?.isStale ? 'neutral' : RESPONDER_STATE_TONES[state]}
        />
      }
      trailingText={
        location && (
          <Text variant="secondary" maxFontSizeMultiplier={1.4}>
            {t('common.timeAgo', { duration: formatDuration(location.ageMs) })}
          </Text>
        )
      }
      status={!location && <ResponderStateBadge state={state} />}
      onPress={onPress}
    >
      {location?.isApproximate && <Text variant="caption">{t('map.approximate')}</Text>}
      <PendingMarker
        matches={(mutation) =>
          isMutationOfKind(mutation, 'statusChange') && mutation.payload.id === id
        }
      />
    </ListRow>
  );
}
