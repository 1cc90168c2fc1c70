import { View } from 'react-native';

import type { Incident } from '@/api/schema';
import { IncidentMapPreview } from '@/components/map/incident-map-preview';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { formatCoordinates, getCoordinates } from '@/lib/coordinates';
import { formatTimeRelativeTo } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import { IncidentStatusBadge } from './badges';
import { INCIDENT_TYPE_ICONS } from './icons';

export function IncidentSummaryCard({ incident }: { incident: Incident }) {
  const timeZone = useTimeZone();
  const { openedAt, closedAt, externalNumber } = incident;
  const details = joinDetails(
    incident.stationName,
    closedAt &&
      t('incidents.detail.closedAt', { time: formatTimeRelativeTo(closedAt, openedAt, timeZone) }),
    externalNumber && t('incidents.detail.externalNumber', { number: externalNumber }),
    formatCoordinates(getCoordinates(incident)),
  );

  return (
    <Card>
      <View className="gap-1.5 p-4">
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="grow flex-row gap-2">
            <IncidentStatusBadge incident={incident} />
            <Badge
              icon={INCIDENT_TYPE_ICONS[incident.type]}
              label={t(`incidents.types.${incident.type}`)}
            />
          </View>
          <Text variant="secondary">
            {incident.status !== 'closed' && (
              <>
                <Text variant="label">
                  {t('incidents.detail.currentCount', { count: incident.responderCount })}
                </Text>
                {' · '}
              </>
            )}
            {t('incidents.totalResponded', { count: incident.totalResponded })}
          </Text>
        </View>
        <Text selectable variant="title">
          {incident.address}
        </Text>
        {incident.notes !== '' && (
          <Text selectable className="text-neutral">
            {incident.notes}
          </Text>
        )}
        {details !== '' && (
          <Text selectable variant="caption">
            {details}
          </Text>
        )}
      </View>
      <IncidentMapPreview incident={incident} />
    </Card>
  );
}
