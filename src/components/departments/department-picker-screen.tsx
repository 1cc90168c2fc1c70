import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building-2';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';

import type { Membership } from '@/api/schema';
import { SignOutSheet } from '@/components/auth/sign-out-sheet';
import { EmptyState } from '@/components/common/empty-state';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { QueryContent } from '@/components/common/query-content';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import {
  useDepartmentActions,
  useMemberships,
  useSelectedMembership,
} from '@/hooks/departments/use-memberships';
import { useUser } from '@/hooks/session/use-account';
import { joinDetails } from '@/lib/text';
import { t } from '@/translations';

const openCreateForm = () => router.navigate('/departments/new');
const openJoinForm = () => router.navigate('/departments/join');

export function DepartmentPickerScreen() {
  const user = useUser();
  const query = useMemberships();
  const selectedId = useSelectedMembership()?.department.id;
  const signOutSheet = useDisclosure();

  return (
    <Screen
      title={t('departments.picker.title')}
      subtitle={user.email}
      navigation={selectedId ? 'back' : 'none'}
      actions={
        <>
          <IconButton
            icon={UserRound}
            label={t('account.title')}
            onPress={() => router.navigate('/account')}
          />
          <IconButton icon={LogOut} label={t('auth.signOut.action')} onPress={signOutSheet.open} />
        </>
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(memberships) =>
            memberships.length === 0 ? (
              <NoMemberships />
            ) : (
              <MembershipList memberships={memberships} selectedId={selectedId} />
            )
          }
        </QueryContent>
      </ScrollContent>
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}

function NoMemberships() {
  return (
    <EmptyState
      icon={Building}
      title={t('departments.picker.emptyTitle')}
      message={t('departments.picker.emptyMessage')}
    >
      <Button icon={Ticket} label={t('departments.join.title')} onPress={openJoinForm} />
      <Button
        variant="outline"
        icon={Plus}
        label={t('departments.create')}
        onPress={openCreateForm}
      />
    </EmptyState>
  );
}

function MembershipList({
  memberships,
  selectedId,
}: {
  memberships: Membership[];
  selectedId?: string;
}) {
  const { openDepartment } = useDepartmentActions();
  return (
    <>
      <RowGroup>
        {memberships.map(({ department, member }) => (
          <ListRow
            key={department.id}
            title={department.name}
            subtitle={
              member.active
                ? joinDetails(
                    t(`departments.types.${department.type}`),
                    t(`members.roles.${member.role}`),
                  )
                : t('errors.codes.member_deactivated')
            }
            leading={<IconTile icon={Building} tone={member.active ? 'primary' : 'neutral'} />}
            status={
              department.id === selectedId && (
                <Badge tone="primary" label={t('departments.picker.current')} />
              )
            }
            hasChevron={member.active}
            onPress={member.active ? () => openDepartment(department.id) : undefined}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          hasChevron
          title={t('departments.join.title')}
          leading={<IconTile icon={Ticket} />}
          onPress={openJoinForm}
        />
        <ListRow
          hasChevron
          title={t('departments.create')}
          leading={<IconTile icon={Plus} />}
          onPress={openCreateForm}
        />
      </RowGroup>
    </>
  );
}
