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
  /** A line under the subtitle. */
  detail?: string;
}

export const IncidentCard = memo(function IncidentCard(props: IncidentCardProps) {
  const incident = useIncidentWithPendingChanges(props.incident);
  const timeZone = useTimeZone();

  return (
    <Card>
      <ListRow
        title={incident.address}
        subtitle={joinDetails(
          formatTime(incident.openedAt, timeZone),
          t(`incidents.types.${incident.type}`),
          incident.number,
        )}
        leading={<IconTile icon={INCIDENT_TYPE_ICONS[incident.type]} />}
        trailing={
          <View className="items-end gap-1">
            <IncidentStatusBadge incident={incident} />
            {!incident.isImported && <ResponderCount incident={incident} />}
          </View>
        }
        onPress={() => router.navigate(`/incidents/${incident.id}`)}
      >
        {props.detail ? (
          <Text variant="caption" numberOfLines={2}>
            {props.detail}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
});
