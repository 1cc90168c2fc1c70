import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';

import { EmptyState, NoResults } from '@/components/common/empty-state';
import { Fab } from '@/components/common/fab';
import { ListRow } from '@/components/common/list-row';
import { PagedList } from '@/components/common/paged-list';
import { ContentColumn, Screen } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { ExportButton } from '@/components/exports/export-button';
import { Badge, BadgeRow } from '@/components/ui/badge';
import { useNow } from '@/hooks/common/use-now';
import { usePendingInvites } from '@/hooks/invites/use-invites';
import { isInviteExpired } from '@/lib/invites';
import { filterBySearch, joinDetails } from '@/lib/text';
import { t } from '@/translations';

export function PendingInvitesScreen() {
  const { data, error, refetch } = usePendingInvites();
  const now = useNow();
  const [search, setSearch] = useState('');
  const invites =
    data && filterBySearch(data, search, ({ email, memberName }) => joinDetails(email, memberName));

  return (
    <Screen
      title={t('members.invite.listTitle')}
      actions={Boolean(data?.length) && <ExportButton list="invites" />}
    >
      <PagedList
        query={{ data: invites, error, refetch }}
        header={
          <ContentColumn className="pt-3">
            <SearchField label={t('members.invite.search')} value={search} onChange={setSearch} />
          </ContentColumn>
        }
        renderItem={(invite) => (
          <ListRow
            hasChevron
            title={invite.email}
            subtitle={joinDetails(invite.memberName, t(`members.roles.${invite.role}`))}
            onPress={() => router.navigate(`/invites/${invite.id}`)}
          >
            {isInviteExpired(invite, now) && (
              <BadgeRow>
                <Badge tone="danger" label={t('members.invite.expired')} />
              </BadgeRow>
            )}
          </ListRow>
        )}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={Ticket}
              title={t('members.invite.empty.title')}
              message={t('members.invite.empty.message')}
            />
          )
        }
      />
      <Fab label={t('members.invite.action')} onPress={() => router.navigate('/invites/new')} />
    </Screen>
  );
}
