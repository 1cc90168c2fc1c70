import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import type { Member } from '@/api/schema';
import { NoResults } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { FilterBar, FilterMenu } from '@/components/common/filter-bar';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn, Screen } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { ExportButton } from '@/components/exports/export-button';
import { PendingInvitesNotice } from '@/components/invites/invite-notices';
import { StationFilter } from '@/components/stations/station-filter';
import { Avatar } from '@/components/ui/avatar';
import { BadgeRow } from '@/components/ui/badge';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { usePermission } from '@/hooks/departments/use-department';
import { useLiveRoster } from '@/hooks/members/use-roster';
import { useExistingStationId } from '@/hooks/stations/use-station-filter';
import {
  canSignIn,
  describeMember,
  filterMembers,
  type MemberFilter,
  ROLE_OPTIONS,
} from '@/lib/members';
import { t } from '@/translations';

import { AddMemberSheet } from './add-member-sheet';
import { MemberStatusBadge } from './member-status-badge';

const INITIAL_FILTER: MemberFilter = { search: '', status: 'active', role: null, stationId: null };
const STATUS_OPTIONS = (['active', 'deactivated'] as const).map((value) => ({
  value,
  label: t(`members.${value}`),
}));

function buildFilterQuery({ status, ...filter }: MemberFilter) {
  return { ...filter, active: status && status === 'active' };
}

export function MembersScreen() {
  const { data, error, refetch } = useLiveRoster();
  const canManage = usePermission('manage_members');
  const addSheet = useDisclosure();
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const stationId = useExistingStationId(filter.stationId);
  const deferredFilter = useDeferredValue(filter);
  const members = data && filterMembers(data, { ...deferredFilter, stationId });
  const updateFilter = (changes: Partial<MemberFilter>) => setFilter({ ...filter, ...changes });

  return (
    <Screen
      title={t('members.title')}
      subtitle={members && t('members.listCount', { count: members.length })}
      actions={<ExportButton list="members" filters={buildFilterQuery({ ...filter, stationId })} />}
    >
      <PagedList
        query={{ data: members, error, refetch }}
        renderItem={(member) => <MemberRow member={member} />}
        emptyState={<NoResults onClear={() => setFilter(INITIAL_FILTER)} />}
        header={
          <ContentColumn className="gap-3 pt-3">
            <SearchField
              label={t('members.search')}
              value={filter.search}
              onChange={(search) => updateFilter({ search })}
            />
            <FilterBar>
              <FilterMenu
                label={t('members.status')}
                options={STATUS_OPTIONS}
                value={filter.status}
                onChange={(status) => updateFilter({ status })}
              />
              <FilterMenu
                label={t('members.role')}
                options={ROLE_OPTIONS}
                value={filter.role}
                onChange={(role) => updateFilter({ role })}
              />
              <StationFilter value={stationId} onChange={(id) => updateFilter({ stationId: id })} />
            </FilterBar>
            {canManage && <PendingInvitesNotice />}
          </ContentColumn>
        }
      />
      {canManage && Boolean(members?.length) && (
        <Fab label={t('members.add.action')} onPress={addSheet.open} />
      )}
      <AddMemberSheet {...addSheet.props} />
    </Screen>
  );
}

function MemberRow({ member }: { member: Member }) {
  return (
    <ListRow
      title={member.name}
      subtitle={describeMember(member)}
      leading={<Avatar name={member.name} tone={member.active ? 'primary' : 'neutral'} />}
      onPress={() => router.navigate(`/members/${member.id}`)}
    >
      {!canSignIn(member) && (
        <BadgeRow>
          <MemberStatusBadge member={member} />
        </BadgeRow>
      )}
    </ListRow>
  );
}
