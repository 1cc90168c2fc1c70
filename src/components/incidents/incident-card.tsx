import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import type { Incident } from '@/api/schema';
import { ListRow } from '@/components/common/list-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useIncidentWithPendingChanges } from '@/hooks/incidents/use-incidents';
import { formatTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { IncidentStatusBadge } from './badges';
import { INCIDENT_TYPE_ICONS } from './icons';
import { ResponderCount } from './responder-count';

interface IncidentCardProps {
  incident: Incident;
  /** A line under the time, the type and the number. */
  detail?: string;
}

export const IncidentCard = memo(function IncidentCard(props: IncidentCardProps) {
  const incident = useIncidentWithPendingChanges(props.incident);
  const timeZone = useTimeZone();

  return (
    <Card>
      <ListRow
        title={incident.address}
        leading={<IconTile icon={INCIDENT_TYPE_ICONS[incident.type]} />}
        status={
          <>
            <IncidentStatusBadge incident={incident} />
            {!incident.isImported && <ResponderCount incident={incident} />}
          </>
        }
        onPress={() => router.navigate(`/incidents/${incident.id}`)}
      >
        {/* The number is its own element, so that it does not wrap at its hyphen. */}
        <View className="flex-row flex-wrap gap-x-1">
          <Text variant="secondary">
            {joinDetails(
              formatTime(incident.openedAt, timeZone),
              t(`incidents.types.${incident.type}`),
            )}
            {' ·'}
          </Text>
          <Text variant="secondary">{incident.number}</Text>
        </View>
        {props.detail ? (
          <Text variant="caption" numberOfLines={2}>
            {props.detail}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
});
