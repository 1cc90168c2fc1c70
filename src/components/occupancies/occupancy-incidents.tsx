import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';

import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { IncidentStatusBadge } from '@/components/incidents/badges';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useOccupancyIncidents } from '@/hooks/occupancies/use-occupancies';
import { formatDateTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

export function OccupancyIncidents({ occupancyId }: { occupancyId: string }) {
  const query = useOccupancyIncidents(occupancyId);
  const timeZone = useTimeZone();
  return (
    <PagedList
      query={query}
      renderItem={(incident) => (
        <ListRow
          title={formatDateTime(incident.openedAt, timeZone)}
          subtitle={joinDetails(t(`incidents.types.${incident.type}`), incident.number)}
          leading={<IconTile icon={INCIDENT_TYPE_ICONS[incident.type]} />}
          status={<IncidentStatusBadge incident={incident} />}
          onPress={() => router.navigate(`/incidents/${incident.id}`)}
        >
          {incident.notes !== '' && (
            <Text variant="caption" numberOfLines={1}>
              {incident.notes}
            </Text>
          )}
        </ListRow>
      )}
      emptyState={
        <EmptyState
          icon={Siren}
          title={t('occupancies.noIncidents.title')}
          message={t('occupancies.noIncidents.message')}
        />
      }
    />
  );
}
