import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash-2';

import { SignOutSheet } from '@/components/auth/sign-out-sheet';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useUser } from '@/hooks/session/use-account';
import { t } from '@/translations';

export function AccountRows() {
  const { email, emailVerified, hasPassword } = useUser();
  const signOutSheet = useDisclosure();

  return (
    <>
      <RowGroup>
        <ListRow
          hasChevron
          title={t('auth.email')}
          subtitle={email}
          leading={<IconTile icon={Mail} tone={emailVerified ? 'neutral' : 'warning'} />}
          onPress={() => router.navigate('/account/email')}
        >
          {!emailVerified && (
            <Text variant="label" className="text-warning">
              {t('account.email.unverified')}
            </Text>
          )}
        </ListRow>
        <ListRow
          hasChevron
          title={t(hasPassword ? 'account.password.change' : 'account.password.set')}
          leading={<IconTile icon={KeyRound} />}
          onPress={() => router.navigate('/account/password')}
        />
        <ListRow
          hasChevron
          title={t('account.delete.action')}
          leading={<IconTile icon={Trash} />}
          onPress={() => router.navigate('/account/delete')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          isDestructive
          title={t('auth.signOut.action')}
          leading={<IconTile icon={LogOut} tone="danger" />}
          onPress={signOutSheet.open}
        />
      </RowGroup>
      <SignOutSheet {...signOutSheet.props} />
    </>
  );
}
