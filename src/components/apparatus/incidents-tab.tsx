import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';

import type { Incident } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { IncidentStatusBadge } from '@/components/incidents/badges';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useApparatusIncidents } from '@/hooks/apparatus/use-apparatus';
import { useTimeZone, useToday } from '@/hooks/departments/use-department';
import { formatShortDate } from '@/lib/dates';
import { formatTime, toZonedDate } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

import type { ApparatusTab } from './apparatus-tab';

export function useIncidentsTab(apparatusId: string): ApparatusTab<Incident> {
  const timeZone = useTimeZone();
  const today = useToday();

  function renderItem(incident: Incident) {
    const onSceneAt = incident.apparatus.find(({ id }) => id === apparatusId)?.onSceneAt;
    return (
      <ListRow
        title={incident.address}
        subtitle={joinDetails(
          formatShortDate(toZonedDate(incident.openedAt, timeZone), today),
          incident.number,
        )}
        leading={<IconTile icon={INCIDENT_TYPE_ICONS[incident.type]} />}
        status={<IncidentStatusBadge incident={incident} />}
        onPress={() => router.navigate(`/incidents/${incident.id}`)}
      >
        <Text variant="secondary">
          {joinDetails(
            t(`incidents.types.${incident.type}`),
            onSceneAt && `${t('incidents.times.onSceneAt')} ${formatTime(onSceneAt, timeZone)}`,
          )}
        </Text>
      </ListRow>
    );
  }

  return {
    query: useApparatusIncidents(apparatusId),
    renderItem,
    emptyState: (
      <EmptyState
        isCompact
        icon={Siren}
        title={t('apparatus.incidents.emptyTitle')}
        message={t('apparatus.incidents.emptyMessage')}
      />
    ),
  };
}
