import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import type { Invite } from '@/api/schema';
import { Section } from '@/components/common/section';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/common/use-layout';
import { useNow } from '@/hooks/common/use-now';
import { useServices } from '@/hooks/common/use-services';
import { useMembership } from '@/hooks/departments/use-department';
import { useAccount } from '@/hooks/session/use-account';
import { formatInviteCode } from '@/lib/department-forms';
import { formatDateTime } from '@/lib/instants';
import { isInviteExpired } from '@/lib/invites';
import { formatServerUrl } from '@/lib/server-url';
import { joinDetails } from '@/lib/text';
import { showToast } from '@/stores/toasts';
import { t } from '@/translations';

export function InviteCodeCard({ invite }: { invite: Invite }) {
  const { sharing } = useServices().adapters;
  const { serverUrl } = useAccount();
  const { department } = useMembership();
  const isNarrow = useIsNarrowLayout();
  const isExpired = isInviteExpired(invite, useNow());
  const code = formatInviteCode(invite.code);
  const server = formatServerUrl(serverUrl);
  const message = t('members.invite.shareMessage', {
    department: department.name,
    server,
    code,
  });

  async function copyCode() {
    await setStringAsync(code);
    showToast(t('members.invite.copied'));
  }

  return (
    <Section>
      <View>
        <Text variant="strong" className="text-center">
          {invite.email}
        </Text>
        <Text variant="secondary" className="text-center">
          {joinDetails(invite.memberName, t(`members.roles.${invite.role}`))}
        </Text>
      </View>
      <View className="gap-1 rounded-xl bg-primary-tint px-1 py-5">
        <Text
          selectable
          maxFontSizeMultiplier={1}
          variant="title"
          className={cn('text-center tracking-[2px] text-primary', !isNarrow && 'text-3xl')}
        >
          {code}
        </Text>
        <Text selectable variant="secondary" className="text-center text-primary">
          {t('members.invite.server', { server })}
        </Text>
      </View>
      <Text variant="secondary" className={cn('text-center', isExpired && 'text-danger')}>
        {t(isExpired ? 'members.invite.expiredAt' : 'members.invite.validity', {
          time: formatDateTime(invite.expiresAt, department.timeZone),
        })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow"
          isDisabled={isExpired}
          icon={Copy}
          label={t('common.copy')}
          onPress={copyCode}
        />
        <Button
          variant="outline"
          className="grow"
          isDisabled={isExpired}
          icon={Share}
          label={t('common.share')}
          onPress={() => sharing.shareText(message)}
        />
      </View>
    </Section>
  );
}
