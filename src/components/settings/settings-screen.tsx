import Constants from 'expo-constants';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { EmailAlertsRow } from '@/components/alerts/email-alerts-row';
import { SignOutSheet } from '@/components/auth/sign-out-sheet';
import { ListRow, RowGroup } from '@/components/common/list-row';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/scroll-content';
import { Section } from '@/components/common/section';
import { LocationPreferenceRow } from '@/components/location/location-preference-row';
import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { usePreference } from '@/hooks/common/use-services';
import { useMembership, usePermission } from '@/hooks/departments/use-department';
import { useUser } from '@/hooks/session/use-account';
import { t } from '@/translations';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: t(`settings.themes.${value}`),
}));

export function SettingsScreen() {
  const user = useUser();
  const { department, member } = useMembership();
  const canInvite = usePermission('manage_members');
  const [theme, setTheme] = usePreference('theme');
  const signOutSheet = useDisclosure();

  return (
    <Screen title={t('common.tabs.settings')} navigation="menu">
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={member.name}
            subtitle={user.email}
            leading={<Avatar isLarge name={member.name} />}
          />
        </RowGroup>
        <RowGroup>
          <LocationPreferenceRow />
          <EmailAlertsRow />
        </RowGroup>
        <Section title={t('settings.theme')}>
          <SegmentedControl options={THEME_OPTIONS} value={theme} onChange={setTheme} />
        </Section>
        <RowGroup>
          {canInvite && (
            <ListRow
              hasChevron
              title={t('members.invite.action')}
              leading={<IconTile icon={UserPlus} />}
              onPress={() => router.push('/invites/new')}
            />
          )}
          <ListRow
            hasChevron
            title={t('departments.switch')}
            subtitle={department.name}
            leading={<IconTile icon={ArrowLeftRight} />}
            onPress={() => router.push('/departments')}
          />
          <ListRow
            isDestructive
            title={t('auth.signOut.action')}
            leading={<IconTile icon={LogOut} tone="danger" />}
            onPress={signOutSheet.open}
          />
        </RowGroup>
        <Text variant="caption" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}
