import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import type { Incident } from '@/api/schema';
import { ListRow } from '@/components/common/list-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useIncidentWithPendingChanges } from '@/hooks/incidents/use-incidents';
import { formatTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { IncidentStatusBadge } from './badges';
import { INCIDENT_TYPE_ICONS } from './icons';
import { ResponderCount } from './responder-count';

export const IncidentCard = memo(function IncidentCard(props: { incident: Incident }) {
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
            <ResponderCount incident={incident} />
          </View>
        }
        onPress={() => router.navigate(`/incidents/${incident.id}`)}
      />
    </Card>
  );
});
