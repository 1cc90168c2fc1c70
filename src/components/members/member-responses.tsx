import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';

import type { MemberResponse } from '@/api/schema';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { ExportButton } from '@/components/exports/export-button';
import { IncidentStatusBadge } from '@/components/incidents/badges';
import { INCIDENT_TYPE_ICONS } from '@/components/incidents/icons';
import { IconTile } from '@/components/ui/icon-tile';
import { useTimeZone } from '@/hooks/departments/use-department';
import { useMember, useMemberResponses } from '@/hooks/members/use-member';
import { formatDateTime } from '@/lib/instants';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

export function MemberResponsesScreen({ id }: { id: string }) {
  const member = useMember(id).data;
  const query = useMemberResponses(id);
  return (
    <Screen
      title={t('members.detail.tabs.responses')}
      subtitle={member?.name}
      actions={
        Boolean(query.data?.length) && <ExportButton list="responses" filters={{ memberId: id }} />
      }
    >
      <PagedList
        query={query}
        renderItem={(response) => <ResponseRow response={response} />}
        emptyState={<NoResponses />}
      />
    </Screen>
  );
}

export function ResponseRow({ response: { incident, respondedAt } }: { response: MemberResponse }) {
  return (
    <ListRow
      title={incident.address}
      subtitle={joinDetails(
        t(`incidents.types.${incident.type}`),
        formatDateTime(respondedAt, useTimeZone()),
      )}
      leading={<IconTile icon={INCIDENT_TYPE_ICONS[incident.type]} />}
      status={<IncidentStatusBadge incident={incident} />}
      onPress={() => router.navigate(`/incidents/${incident.id}`)}
    />
  );
}

export function NoResponses({ isCompact }: { isCompact?: boolean }) {
  return (
    <EmptyState
      isCompact={isCompact}
      icon={Siren}
      tone="neutral"
      title={t('members.detail.noResponses.title')}
      message={t('members.detail.noResponses.message')}
    />
  );
}
