import { router } from 'expo-router';
import MailWarning from 'lucide-react-native/icons/mail-warning';

import { ListRow, RowGroup } from '@/components/common/list-row';
import { Notice } from '@/components/common/notice';
import { Avatar } from '@/components/ui/avatar';
import { useMembership } from '@/hooks/departments/use-department';
import { useUser } from '@/hooks/session/use-account';
import { t } from '@/translations';

export function ProfileRows() {
  const { member } = useMembership();
  const { email, emailVerified } = useUser();
  return (
    <>
      <RowGroup>
        <ListRow
          hasChevron
          title={member.name}
          subtitle={t('settings.profile.title')}
          leading={<Avatar isLarge name={member.name} />}
          onPress={() => router.navigate('/settings/profile')}
        />
      </RowGroup>
      {!emailVerified && (
        <Notice
          icon={MailWarning}
          title={t('account.email.verify')}
          message={email}
          onPress={() => router.navigate('/account/email')}
        />
      )}
    </>
  );
}
