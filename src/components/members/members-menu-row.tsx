import Users from 'lucide-react-native/icons/users';

import { DepartmentMenuRow } from '@/components/departments/department-menu-row';
import { useRoster } from '@/hooks/members/use-roster';
import { t } from '@/translations';

export function MembersMenuRow() {
  const activeMembers = useRoster().data?.filter(({ active }) => active);
  return (
    <DepartmentMenuRow
      icon={Users}
      title={t('members.title')}
      subtitle={activeMembers && t('members.activeCount', { count: activeMembers.length })}
      href="/members"
    />
  );
}
